import type { ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import type { SheetController } from './useSheet';

interface ConfirmSheetProps {
  sheet: SheetController;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Runs after the sheet is hidden. */
  onConfirm(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  sheet,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet {...sheet.props} title={title}>
      <Text color="secondaryText">{message}</Text>
      <Button label={confirmLabel} variant="danger" onPress={() => sheet.close(onConfirm)} />
      <Button label={cancelLabel} onPress={() => sheet.close()} />
    </Sheet>
  );
}

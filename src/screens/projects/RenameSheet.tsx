import { useState, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { Sheet } from '../../components/controls/Sheet';
import type { SheetController } from '../../components/controls/useSheet';
import { TextInputField } from '../../components/fields/TextInputField';
import { getNameError } from '../../utils/projects/projectDetails';

interface RenameSheetProps {
  sheet: SheetController;
  initialLabel: string;
  onRename(label: string): void;
}

export function RenameSheet({ sheet, initialLabel, onRename }: RenameSheetProps): ReactNode {
  const [label, setLabel] = useState(initialLabel);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = getNameError(label);

  function submitLabel(): void {
    setHasSubmitted(true);
    if (error === undefined) {
      sheet.close(() => onRename(label.trim()));
    }
  }

  return (
    <Sheet {...sheet.props} title="Rename calculation">
      <TextInputField
        label="Label"
        value={label}
        error={hasSubmitted ? error : undefined}
        onChangeText={setLabel}
        onSubmitEditing={submitLabel}
        returnKeyType="done"
        autoFocus
        selectTextOnFocus
      />
      <ButtonRow>
        <Button label="Cancel" onPress={() => sheet.close(() => setLabel(initialLabel))} />
        <Button variant="primary" label="Save" onPress={submitLabel} />
      </ButtonRow>
    </Sheet>
  );
}

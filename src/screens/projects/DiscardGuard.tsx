import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, type ReactNode, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from '../../components/controls/ConfirmSheet';
import { useSheet } from '../../components/controls/useSheet';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Set `current` to true before navigating away after a save, which precedes the render that clears `hasChanges`. */
  isSavedRef?: RefObject<boolean>;
  title?: string;
  message?: string;
  confirmLabel?: string;
}

/** Asks for confirmation before the screen is removed while `hasChanges` is true. */
export function DiscardGuard({
  hasChanges,
  isSavedRef,
  title = 'Discard your changes?',
  message = 'What you changed here has not been saved.',
  confirmLabel = 'Discard changes',
}: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const sheet = useSheet();
  const pendingAction = useRef<NavigationAction>(undefined);
  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isSavedRef?.current) {
      navigation.dispatch(action);
      return;
    }
    pendingAction.current = action;
    Keyboard.dismiss();
    sheet.open();
  });
  return (
    <ConfirmSheet
      sheet={sheet}
      title={title}
      message={message}
      confirmLabel={confirmLabel}
      cancelLabel="Keep editing"
      onConfirm={() => pendingAction.current && navigation.dispatch(pendingAction.current)}
    />
  );
}

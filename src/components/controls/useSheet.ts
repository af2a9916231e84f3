import { useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface SheetController {
  /** Dismisses the keyboard and opens the sheet. */
  open(): void;
  /** Closes the sheet, and runs `afterHidden` once it has left the screen. */
  close(afterHidden?: () => void): void;
  /** Spread onto a `Sheet`. */
  props: { isVisible: boolean; onClose(): void; onHidden(): void };
}

export function useSheet(): SheetController {
  const [isVisible, setIsVisible] = useState(false);
  const pendingAction = useRef<(() => void) | undefined>(undefined);
  return useMemo(
    () => ({
      open: () => {
        Keyboard.dismiss();
        setIsVisible(true);
      },
      close: afterHidden => {
        pendingAction.current = afterHidden;
        setIsVisible(false);
      },
      props: {
        isVisible,
        onClose: () => setIsVisible(false),
        onHidden: () => {
          const action = pendingAction.current;
          pendingAction.current = undefined;
          action?.();
        },
      },
    }),
    [isVisible],
  );
}

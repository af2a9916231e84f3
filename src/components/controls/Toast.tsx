import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { createUseStyles } from '../../context/theme/ThemeContext';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../context/theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Toast {
  message: string;
  /** "Undo" or "View". */
  action?: { label: string; onPress(): void };
}

const TOAST_DURATION_MS = 6000;

const ToastContext = createContext<Toast | null>(null);
const SetToastContext = createContext<(toast: Toast | null) => void>(() => undefined);

export function useShowToast(): (toast: Toast) => void {
  return useContext(SetToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

/** Shows the current toast at the bottom of its parent. `Screen` renders it above the bottom bar and the keyboard. */
export function ToastOutlet({ bottomInset }: { bottomInset: number }): ReactNode {
  const styles = useStyles();
  const toast = useContext(ToastContext);
  const setToast = useContext(SetToastContext);
  if (toast === null) {
    return null;
  }
  const { message, action } = toast;
  return (
    <View pointerEvents="box-none" style={[styles.frame, { bottom: bottomInset + SPACING.md }]}>
      <View role="status" style={styles.toast}>
        <Text
          variant="label"
          color="background"
          numberOfLines={4}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              setToast(null);
              action.onPress();
            }}
          >
            <Text
              variant="strong"
              color="background"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.actionLabel}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  frame: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, alignItems: 'center' },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  action: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));

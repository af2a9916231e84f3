import X from 'lucide-react-native/icons/x';
import { useEffect, useReducer, useRef, useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createUseStyles } from '../../context/theme/ThemeContext';
import { SPACING } from '../../context/theme/tokens';
import { useReducedMotion } from '../../context/theme/useReducedMotion';
import { KeyboardToolbar } from '../fields/KeyboardToolbar';
import { KeyboardToolbarProvider, useFocusedInput } from '../fields/KeyboardToolbarContext';
import { CanAutoFocusContext } from './AutoFocusContext';
import { IconButton } from './Button';
import { FormScrollView } from './FormScrollView';
import { KeyboardAvoidingFrame, useBottomInset } from './KeyboardAvoidingFrame';
import { Text } from './Text';

interface SheetProps {
  isVisible: boolean;
  title?: string;
  /** The user asks to close: the close button, the backdrop or Android's back button. */
  onClose(): void;
  /** The sheet has left the screen. On iOS, open a picker, a share sheet or another modal only from here. */
  onHidden?(): void;
  /** Pass false when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

const ANIMATION_MS = 200;

/** The app's one modal: a bottom sheet. */
export function Sheet(props: SheetProps): ReactNode {
  // A screen holds many sheets, so each costs nothing until it first opens.
  const [hasOpened, setHasOpened] = useState(false);
  if (props.isVisible && !hasOpened) {
    setHasOpened(true);
  }
  return hasOpened && <SheetModal {...props} />;
}

function SheetModal({ onHidden, ...props }: SheetProps): ReactNode {
  const { isVisible, onClose } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const animationMs = useReducedMotion() ? 1 : ANIMATION_MS;
  const [isShown, setIsShown] = useState(false);
  const reportUnmount = useHiddenCallback(onHidden);
  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onClose}
      onModalShow={() => setIsShown(true)}
      onModalHide={() => setIsShown(false)}
      animationInTiming={animationMs}
      animationOutTiming={animationMs}
      backdropTransitionInTiming={animationMs}
      backdropTransitionOutTiming={animationMs}
      backdropOpacity={1}
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      customBackdrop={<Pressable role="button" aria-label="Dismiss" onPress={onClose} style={styles.backdrop} />}
      style={styles.modal}
    >
      <KeyboardAvoidingFrame
        // A second tap on a closing sheet must not repeat its action.
        pointerEvents={isVisible ? 'box-none' : 'none'}
        style={[styles.frame, { paddingTop: insets.top + SPACING.xl }]}
      >
        <CanAutoFocusContext value={isShown || Platform.OS !== 'android'}>
          <KeyboardToolbarProvider>
            <SheetContent {...props} onUnmount={reportUnmount} />
          </KeyboardToolbarProvider>
        </CanAutoFocusContext>
      </KeyboardAvoidingFrame>
    </Modal>
  );
}

/**
 * Returns the function that reports the unmounting of the modal's content, after which `onHidden` runs. The content
 * stays mounted until iOS has dismissed the modal; `onModalHide` comes earlier, while iOS still refuses another.
 * Nothing runs when the whole sheet unmounts.
 */
function useHiddenCallback(onHidden: SheetProps['onHidden']): () => void {
  const [unmountCount, reportUnmount] = useReducer((count: number) => count + 1, 0);
  const latestOnHidden = useRef(onHidden);
  latestOnHidden.current = onHidden;
  useEffect(() => {
    if (unmountCount > 0) {
      latestOnHidden.current?.();
    }
  }, [unmountCount]);
  return reportUnmount;
}

function SheetContent({
  title,
  onClose,
  onUnmount,
  isScrollable = true,
  children,
}: SheetProps & { onUnmount(): void }): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const focusedInput = useFocusedInput();
  useEffect(() => onUnmount, [onUnmount]);
  return (
    <View testID="sheet" onAccessibilityEscape={onClose} style={[styles.sheet, { paddingBottom: bottomInset }]}>
      {title ? (
        <View style={styles.header}>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label="Close sheet" color="secondaryText" onPress={onClose} />
        </View>
      ) : null}
      {isScrollable ? (
        <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
      ) : (
        <View style={[styles.content, styles.shrinking]}>{children}</View>
      )}
      {focusedInput && (
        <View style={styles.toolbar}>
          <KeyboardToolbar input={focusedInput} />
        </View>
      )}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  frame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    paddingTop: 20,
    backgroundColor: colors.surface,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  header: {
    marginTop: -SPACING.md,
    paddingLeft: 20,
    paddingRight: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1, paddingVertical: SPACING.md },
  content: { paddingHorizontal: 20, paddingBottom: SPACING.lg, gap: SPACING.md },
  toolbar: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  shrinking: { flexShrink: 1 },
}));

import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createUseStyles } from '../../context/theme/ThemeContext';
import { SPACING } from '../../context/theme/tokens';
import { useReducedMotion } from '../../context/theme/useReducedMotion';
import { Text } from './Text';

interface SheetProps {
  isVisible: boolean;
  title?: string;
  /** The user asks to close: a tap on the backdrop, or Android's back button. */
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

function SheetModal({ isVisible, title, onClose, onHidden, isScrollable = true, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const animationMs = useReducedMotion() ? 1 : ANIMATION_MS;
  return (
    <Modal
      isVisible={isVisible}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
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
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[styles.frame, { paddingTop: insets.top + SPACING.xl }]}
      >
        <View onAccessibilityEscape={onClose} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          {title ? (
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
          ) : null}
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.shrinking]}>{children}</View>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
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
  title: { paddingHorizontal: 20, paddingBottom: SPACING.md },
  content: { paddingHorizontal: 20, paddingBottom: SPACING.lg, gap: SPACING.md },
  shrinking: { flexShrink: 1 },
}));

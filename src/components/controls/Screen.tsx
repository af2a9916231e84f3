import { HeaderHeightContext } from '@react-navigation/elements';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createUseStyles } from '../../context/theme/ThemeContext';
import { MAX_COLUMN_WIDTH, SPACING } from '../../context/theme/tokens';
import { KeyboardToolbar } from '../fields/KeyboardToolbar';
import { KeyboardToolbarProvider, useFocusedInput } from '../fields/KeyboardToolbarContext';
import { ToastOutlet } from './Toast';

interface ScreenProps {
  children: ReactNode;
  /** The bottom bar. It stays above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content scrolls by itself: a virtualized list, or side-by-side panes. */
  isScrollable?: boolean;
  /** Lets the content use a tablet's full width instead of one column. */
  isWide?: boolean;
  scrollRef?: Ref<ScrollView>;
  scrollProps?: Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'scrollEventThrottle'>;
}

/** Owns the insets, the keyboard, scrolling, the bottom bar and the toast for every screen. */
export function Screen({
  children,
  footer,
  isScrollable = true,
  isWide = false,
  scrollRef,
  scrollProps,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const isFocused = useIsFocused();
  const bottomInset = footer ? 0 : insets.bottom;
  const column = [styles.content, !isWide && styles.column];
  return (
    <KeyboardToolbarProvider>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        <View style={styles.body}>
          {isScrollable ? (
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[column, styles.growing, { paddingBottom: bottomInset + SPACING.lg }]}
              {...scrollProps}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[column, styles.body, { paddingBottom: bottomInset }]}>{children}</View>
          )}
          {isFocused && <ToastOutlet bottomInset={bottomInset} />}
        </View>
        <BottomBar isWide={isWide}>{footer}</BottomBar>
      </KeyboardAvoidingView>
    </KeyboardToolbarProvider>
  );
}

function BottomBar({ isWide, children }: { isWide: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const focusedInput = useFocusedInput();
  if (!children && !focusedInput) {
    return null;
  }
  return (
    <View style={styles.bottomBar}>
      <View
        style={[
          styles.bottomBarContent,
          !isWide && styles.column,
          { paddingBottom: focusedInput ? SPACING.md : Math.max(insets.bottom, SPACING.md) },
        ]}
      >
        {focusedInput && <KeyboardToolbar input={focusedInput} />}
        {children}
      </View>
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  growing: { flexGrow: 1 },
  content: { width: '100%', paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, gap: SPACING.md },
  column: { maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  bottomBar: {
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  bottomBarContent: { width: '100%', paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, gap: SPACING.sm },
}));

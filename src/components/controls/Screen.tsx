import { HeaderHeightContext } from '@react-navigation/elements';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createUseStyles } from '../../context/theme/ThemeContext';
import { MAX_COLUMN_WIDTH, SPACING } from '../../context/theme/tokens';
import { KeyboardToolbar } from '../fields/KeyboardToolbar';
import { KeyboardToolbarProvider, useFocusedInput } from '../fields/KeyboardToolbarContext';
import { FormScrollView } from './FormScrollView';
import { KeyboardAvoidingFrame, useBottomInset } from './KeyboardAvoidingFrame';
import { ToastOutlet } from './Toast';

interface ScreenProps {
  children: ReactNode;
  /** The bottom bar. It stays above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content scrolls by itself: a virtualized list, or side-by-side panes. */
  isScrollable?: boolean;
  /** Lets the content use a tablet's full width instead of one column. */
  isWide?: boolean;
  /** Pass false when nothing in the content grows to fill the screen, which saves a layout pass on each change. */
  fillsHeight?: boolean;
  scrollRef?: Ref<ScrollView>;
  scrollProps?: Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'scrollEventThrottle'>;
}

/** Owns the insets, the keyboard, scrolling, the bottom bar and the toast for every screen. */
export function Screen({ footer, ...props }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  return (
    <KeyboardToolbarProvider>
      <KeyboardAvoidingFrame
        testID="screen"
        topOffset={headerHeight}
        style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        <Body hasFooter={Boolean(footer)} {...props} />
        <BottomBar isWide={props.isWide}>{footer}</BottomBar>
      </KeyboardAvoidingFrame>
    </KeyboardToolbarProvider>
  );
}

function Body({
  children,
  hasFooter,
  isScrollable = true,
  isWide,
  fillsHeight = true,
  scrollRef,
  scrollProps,
}: Omit<ScreenProps, 'footer'> & { hasFooter: boolean }): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const frameInset = useBottomInset();
  const bottomInset = hasFooter ? 0 : frameInset;
  const contentStyle = [styles.content, !isWide && styles.column];
  return (
    <View style={styles.body}>
      {isScrollable ? (
        <FormScrollView
          ref={scrollRef}
          contentContainerStyle={[
            contentStyle,
            fillsHeight && styles.stretched,
            { paddingBottom: bottomInset + SPACING.lg },
          ]}
          {...scrollProps}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={[contentStyle, styles.centered, styles.body, { paddingBottom: bottomInset }]}>{children}</View>
      )}
      {isFocused && <ToastOutlet bottomInset={bottomInset} />}
    </View>
  );
}

function BottomBar({ isWide, children }: Pick<ScreenProps, 'isWide' | 'children'>): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const focusedInput = useFocusedInput();
  if (!children && !focusedInput) {
    return null;
  }
  return (
    <View style={styles.bottomBar}>
      <View
        style={[
          styles.bottomBarContent,
          styles.centered,
          !isWide && styles.column,
          { paddingBottom: Math.max(bottomInset, SPACING.md) },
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
  content: { width: '100%', paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, gap: SPACING.md },
  column: { maxWidth: MAX_COLUMN_WIDTH },
  stretched: { alignSelf: 'stretch' },
  centered: { alignSelf: 'center' },
  bottomBar: {
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  bottomBarContent: { width: '100%', paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, gap: SPACING.sm },
}));

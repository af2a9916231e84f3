import { createContext, useCallback, useContext, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps, type TextInput } from 'react-native';
import { SPACING } from '../../context/theme/tokens';

/** Room for an input's label above it, and for its hint or parsed value below it. */
const REVEAL_MARGIN = SPACING.xxl;

const RevealInputContext = createContext<(input: TextInput | null) => void>(() => undefined);

/** Returns the function that an input calls with itself on focus. */
export function useRevealInput(): (input: TextInput | null) => void {
  return useContext(RevealInputContext);
}

/** A scroll view that keeps the focused input in view. iOS does not when the keyboard or a toolbar shrinks it. */
export function FormScrollView({
  ref,
  children,
  contentContainerStyle,
  onScroll,
  onLayout,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const lastFocusedInput = useRef<TextInput | null>(null);
  const viewport = useRef({ offset: 0, height: 0 });
  useImperativeHandle(ref, () => scrollRef.current as ScrollView, []);

  const revealInput = useCallback((input: TextInput | null) => {
    lastFocusedInput.current = input;
    if (input === null || contentRef.current === null || viewport.current.height === 0) {
      return;
    }
    input.measureLayout(contentRef.current, (_x, top, _width, inputHeight) => {
      const { offset, height } = viewport.current;
      const minOffset = top + inputHeight + REVEAL_MARGIN - height;
      const maxOffset = Math.max(top - REVEAL_MARGIN, 0);
      // Where the margins do not fit, the one below gives way first.
      const y = Math.min(Math.max(offset, minOffset), maxOffset);
      if (y !== offset) {
        scrollRef.current?.scrollTo({ y, animated: false });
      }
    });
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      contentContainerStyle={styles.container}
      onScroll={event => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
      onLayout={event => {
        const { height } = event.nativeEvent.layout;
        const hasShrunk = height < viewport.current.height || viewport.current.height === 0;
        viewport.current.height = height;
        if (hasShrunk && lastFocusedInput.current?.isFocused()) {
          revealInput(lastFocusedInput.current);
        }
        onLayout?.(event);
      }}
      {...props}
    >
      <View ref={contentRef} style={[styles.content, contentContainerStyle]}>
        <RevealInputContext value={revealInput}>{children}</RevealInputContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A row centers content that has a maximum width, and lays it out once; a column would measure it first.
  container: { flexGrow: 1, flexDirection: 'row', justifyContent: 'center', alignItems: 'flex-start' },
  content: { width: '100%' },
});

import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const KeyboardOverlapContext = createContext(0);

/** Returns the bottom safe area inset, or 0 while the keyboard covers it. Call it inside a `KeyboardAvoidingFrame`. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(KeyboardOverlapContext) > 0 ? 0 : bottom;
}

interface KeyboardAvoidingFrameProps extends Omit<ViewProps, 'onLayout'> {
  /** The distance from the top of the window to the top of this frame. */
  topOffset?: number;
}

/**
 * Pads its bottom by the height that the keyboard covers. `KeyboardAvoidingView` misses a keyboard that is
 * already visible when it mounts, as when a search result opens a calculator.
 */
export function KeyboardAvoidingFrame({ topOffset = 0, style, ...props }: KeyboardAvoidingFrameProps): ReactNode {
  const [height, setHeight] = useState(0);
  const keyboardTop = useKeyboardTop();
  // With "Prefer Cross-Fade Transitions", iOS reports a keyboard that covers nothing at screenY 0.
  const overlap = keyboardTop ? Math.max(topOffset + height - keyboardTop, 0) : 0;
  return (
    <KeyboardOverlapContext value={overlap}>
      <View
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        style={[style, { paddingBottom: overlap }]}
        {...props}
      />
    </KeyboardOverlapContext>
  );
}

/** Returns the window coordinate of the keyboard's top edge, or undefined while it is hidden. */
function useKeyboardTop(): number | undefined {
  const [top, setTop] = useState(() => (Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined));
  useEffect(() => {
    // Android emits only the "did" events. On iOS they correct a frame that mounted during the animation.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', event => {
        Keyboard.scheduleLayoutAnimation(event);
        setTop(event.endCoordinates.screenY);
      }),
      Keyboard.addListener('keyboardDidShow', event => setTop(event.endCoordinates.screenY)),
      Keyboard.addListener('keyboardWillHide', () => setTop(undefined)),
      Keyboard.addListener('keyboardDidHide', () => setTop(undefined)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return top;
}

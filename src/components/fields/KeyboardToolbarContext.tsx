import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Keyboard, type TextInput } from 'react-native';

/** What the toolbar needs from the number input that has focus. */
export interface FocusedInput {
  element: TextInput;
  /** The characters that the input needs and the decimal keyboard lacks. */
  keys: string[];
  pressKey(key: string): void;
}

interface InputRegistry {
  /** Returns the function that unregisters `element`. */
  register(element: TextInput): () => void;
  reportFocus(input: FocusedInput): void;
  reportBlur(element: TextInput): void;
  /** Focuses the next input in reading order, or dismisses the keyboard after the last. */
  focusNext(element: TextInput): Promise<void>;
}

const InputRegistryContext = createContext<InputRegistry | null>(null);
const FocusedInputContext = createContext<FocusedInput | null>(null);

/** Null outside a `Screen` or a `Sheet`. */
export function useInputRegistry(): InputRegistry | null {
  return useContext(InputRegistryContext);
}

/** Null while no number input has focus, and while the keyboard is hidden. */
export function useFocusedInput(): FocusedInput | null {
  return useContext(FocusedInputContext);
}

export function KeyboardToolbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [focusedInput, setFocusedInput] = useState<FocusedInput | null>(null);
  // Android's back button hides the keyboard and leaves the input focused; a tap on it shows the keyboard again.
  const [isKeyboardHidden, setIsKeyboardHidden] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidHide', () => setIsKeyboardHidden(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsKeyboardHidden(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  const registry = useMemo((): InputRegistry => {
    const elements = new Set<TextInput>();
    const reportBlur = (element: TextInput): void =>
      setFocusedInput(current => (current?.element === element ? null : current));
    return {
      register: element => {
        elements.add(element);
        return () => {
          elements.delete(element);
          reportBlur(element);
        };
      },
      reportFocus: input => {
        setFocusedInput(input);
        setIsKeyboardHidden(false);
      },
      reportBlur,
      focusNext: async element => {
        const orderedElements = await sortByPosition([...elements]);
        const nextElement = orderedElements[orderedElements.indexOf(element) + 1];
        if (nextElement) {
          nextElement.focus();
        } else {
          Keyboard.dismiss();
        }
      },
    };
  }, []);
  return (
    <InputRegistryContext value={registry}>
      <FocusedInputContext value={isKeyboardHidden ? null : focusedInput}>{children}</FocusedInputContext>
    </InputRegistryContext>
  );
}

/** Conditional fields mount out of order, so reading order comes from the layout. */
async function sortByPosition(elements: TextInput[]): Promise<TextInput[]> {
  const positions = await Promise.all(
    elements.map(
      element =>
        new Promise<{ element: TextInput; x: number; y: number }>(resolve =>
          element.measureInWindow((x, y) => resolve({ element, x, y })),
        ),
    ),
  );
  return positions
    .sort((first, second) => Math.round(first.y - second.y) || first.x - second.x)
    .map(({ element }) => element);
}

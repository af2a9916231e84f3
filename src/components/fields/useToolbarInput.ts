import { useEffect, useRef, type RefObject } from 'react';
import type { TextInput, TextInputSelectionChangeEvent } from 'react-native';
import { SIGN_KEY } from './KeyboardToolbar';
import { useInputRegistry } from './KeyboardToolbarContext';

interface ToolbarInput {
  inputRef: RefObject<TextInput | null>;
  onFocus(): void;
  onBlur(): void;
  onSelectionChange(event: TextInputSelectionChangeEvent): void;
  onSubmitEditing(): void;
}

/** Connects a text input to the keyboard toolbar, whose keys type at the cursor. */
export function useToolbarInput(keys: string[], text: string, onChangeText: (text: string) => void): ToolbarInput {
  const registry = useInputRegistry();
  const inputRef = useRef<TextInput>(null);
  const latest = useRef({ text, onChangeText });
  latest.current = { text, onChangeText };
  /** Undefined while the cursor is at the end of the text. */
  const selection = useRef<{ start: number; end: number } | undefined>(undefined);

  function pressKey(key: string): void {
    const currentText = latest.current.text;
    if (key === SIGN_KEY) {
      latest.current.onChangeText(/^[-−]/.test(currentText) ? currentText.slice(1) : `-${currentText}`);
      return;
    }
    const { start, end } = selection.current ?? { start: currentText.length, end: currentText.length };
    selection.current = end < currentText.length ? { start: start + 1, end: start + 1 } : undefined;
    latest.current.onChangeText(currentText.slice(0, start) + key + currentText.slice(end));
  }

  function reportFocus(): void {
    if (inputRef.current) {
      registry?.reportFocus({ element: inputRef.current, keys, pressKey });
    }
  }

  const initialReportFocus = useRef(reportFocus);
  useEffect(() => {
    // With autoFocus, the focus event can precede the ref.
    if (inputRef.current?.isFocused()) {
      initialReportFocus.current();
    }
    return inputRef.current ? registry?.register(inputRef.current) : undefined;
  }, [registry]);

  return {
    inputRef,
    onFocus: reportFocus,
    onBlur: () => inputRef.current && registry?.reportBlur(inputRef.current),
    onSelectionChange: ({ nativeEvent }) => {
      selection.current = nativeEvent.selection.start < latest.current.text.length ? nativeEvent.selection : undefined;
    },
    onSubmitEditing: () => inputRef.current && void registry?.focusNext(inputRef.current),
  };
}

import { createContext, useContext, useEffect, useState, type RefObject } from 'react';
import type { TextInput } from 'react-native';

/** False while a sheet opens on Android, which shows no keyboard for an input whose window lacks focus. */
export const CanAutoFocusContext = createContext(true);

/** Returns the input's `autoFocus` prop. An input that mounts too early is focused once it can be. */
export function useAutoFocus(inputRef: RefObject<TextInput | null>, autoFocus = false): boolean {
  const canAutoFocus = useContext(CanAutoFocusContext);
  const [isDeferred] = useState(autoFocus && !canAutoFocus);
  useEffect(() => {
    if (isDeferred && canAutoFocus) {
      inputRef.current?.focus();
    }
  }, [isDeferred, canAutoFocus, inputRef]);
  return autoFocus && !isDeferred;
}

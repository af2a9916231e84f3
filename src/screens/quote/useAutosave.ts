import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { usePersistence } from '../../context/store/StoreProvider';

/** Keystrokes stay out of the store; a value is saved after this pause. */
const SAVE_DELAY_MS = 300;

/**
 * Calls `save` once `value` has changed: after a pause, on unmount, and when the app leaves the foreground.
 * Returns a function that saves a pending change at once.
 */
export function useAutosave(value: unknown, save: () => void): () => void {
  const { flush } = usePersistence();
  const savedValue = useRef(value);
  const latest = useRef({ value, save });
  latest.current = { value, save };

  const savePendingChange = useCallback(() => {
    if (savedValue.current !== latest.current.value) {
      savedValue.current = latest.current.value;
      latest.current.save();
    }
  }, []);

  useEffect(() => {
    const timer = setTimeout(savePendingChange, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value, savePendingChange]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      savePendingChange();
      void flush();
    });
    return () => {
      subscription.remove();
      savePendingChange();
    };
  }, [flush, savePendingChange]);

  return savePendingChange;
}

import { act } from '@testing-library/react-native';

export function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Resolves after the renders and promises that `value` triggers. */
    async emit(value: Value) {
      await act(async () => {
        [...listeners].forEach(listener => listener(value));
      });
    },
    getListenerCount: () => listeners.size,
  };
}

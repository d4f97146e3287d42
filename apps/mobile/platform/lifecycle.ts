import { AppState } from 'react-native';

/** Calls back each time the app returns to the foreground. */
export function watchResume(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

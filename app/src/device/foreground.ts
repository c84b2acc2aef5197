import { AppState, type AppStateStatus } from 'react-native';

function onAppState(wanted: AppStateStatus, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === wanted) listener();
  });
  return () => subscription.remove();
}

/** Calls back each time the app returns to the foreground, until the returned function is called. */
export const onForeground = (listener: () => void): (() => void) => onAppState('active', listener);

/** The same for leaving it. A system prompt over the app, which iOS calls inactive, is not leaving. */
export const onBackground = (listener: () => void): (() => void) => onAppState('background', listener);

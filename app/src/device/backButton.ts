import { BackHandler, Platform } from 'react-native';

/** Takes Android's Back from the navigator until the returned function is called. */
export function onBackButton(listener: () => void): () => void {
  if (Platform.OS !== 'android') return () => undefined;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

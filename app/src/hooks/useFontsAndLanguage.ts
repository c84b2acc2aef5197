import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { restoreLanguage } from '../state/language';
import { fontFiles } from '../theme/fontFiles';

/** Loads both, and says when text can be drawn. */
export function useFontsAndLanguage(): boolean {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [languageKnown, setLanguageKnown] = useState(false);
  useEffect(() => void restoreLanguage().then(() => setLanguageKnown(true)), []);
  return languageKnown && (fontsLoaded || fontError !== null);
}

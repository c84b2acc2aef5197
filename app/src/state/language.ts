import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Language } from '@wallet/core/contract';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { deviceLanguage } from '../device/locale';
import { en } from '../locales/en';
import { es } from '../locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const KEY = 'wallet.language';

const i18n = createInstance();
void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: deviceLanguage(),
  initAsync: false,
  // React never reads text as markup, and the PDF escapes for itself.
  interpolation: { escapeValue: false },
});

/** The user's choice if there is one, else the phone's language. */
export async function restoreLanguage(): Promise<void> {
  const chosen = await AsyncStorage.getItem(KEY).catch(() => null);
  await i18n.changeLanguage(chosen === 'en' || chosen === 'es' ? chosen : deviceLanguage());
}

export function chooseLanguage(language: Language): void {
  void i18n.changeLanguage(language);
  AsyncStorage.setItem(KEY, language).catch(() => undefined);
}

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'es' ? 'es' : 'en';
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Language } from '@wallet/core/contract';
import { createInstance } from 'i18next';
import { useSyncExternalStore } from 'react';
import { initReactI18next, useTranslation } from 'react-i18next';
import { deviceLanguage } from '../device/locale';
import { en } from '../locales/en';
import { loadSpanish } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const KEY = 'wallet.language';
const UNSAVED_KEY = 'wallet.language.unsaved';

const i18n = createInstance();
void i18n.use(initReactI18next).init({
  resources: { en: { translation: en } },
  lng: 'en',
  initAsync: false,
  // React never reads text as markup, and the PDF escapes for itself.
  interpolation: { escapeValue: false },
});

let chosen: Language | undefined;
/** A choice that the account has not been told of. */
let unsaved: Language | undefined;
const listeners = new Set<() => void>();

const languageIn = (stored: string | null): Language | undefined =>
  stored === 'en' || stored === 'es' ? stored : undefined;

export async function fetchSpanish(): Promise<void> {
  if (!i18n.hasResourceBundle('es', 'translation'))
    i18n.addResourceBundle('es', 'translation', await loadSpanish());
}

/** A browser that cannot fetch Spanish stays in English. */
async function show(language: Language): Promise<void> {
  await (language === 'es' ? fetchSpanish() : Promise.resolve()).then(
    () => i18n.changeLanguage(language),
    () => undefined,
  );
}

export function setUnsavedLanguage(language: Language | undefined): void {
  unsaved = language;
  listeners.forEach((listener) => listener());
  (language ? AsyncStorage.setItem(UNSAVED_KEY, language) : AsyncStorage.removeItem(UNSAVED_KEY)).catch(
    () => undefined,
  );
}

/** The user's choice if there is one, else the phone's language. */
export async function restoreLanguage(): Promise<void> {
  const read = (key: string): Promise<Language | undefined> =>
    AsyncStorage.getItem(key).then(languageIn, () => undefined);
  [chosen, unsaved] = await Promise.all([read(KEY), read(UNSAVED_KEY)]);
  await show(chosen ?? deviceLanguage());
}

export function chooseLanguage(language: Language): void {
  chosen = language;
  void show(language);
  setUnsavedLanguage(language);
  AsyncStorage.setItem(KEY, language).catch(() => undefined);
}

/** Without a choice on this phone, a Spanish account is shown in Spanish. English may be no more than the default. */
export function followAccountLanguage(language: Language): void {
  if (!chosen) void show(language === 'es' ? language : deviceLanguage());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useUnsavedLanguage(): Language | undefined {
  return useSyncExternalStore(subscribe, () => unsaved);
}

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'es' ? 'es' : 'en';
}

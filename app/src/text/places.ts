import type { Language } from '@wallet/core/contract';
import english from 'i18n-iso-countries/langs/en.json';
import spanish from 'i18n-iso-countries/langs/es.json';
import type { TFunction } from 'i18next';

const COUNTRY_NAMES: Record<Language, Record<string, string | string[]>> = {
  en: english.countries,
  es: spanish.countries,
};

export const COUNTRY_CODES = Object.keys(english.countries);

export function countryName(code: string, language: Language): string {
  if (code === 'US' && language === 'en') return 'United States';
  return [COUNTRY_NAMES[language][code]].flat()[0] ?? code;
}

export function stateName(code: string, t: TFunction): string {
  const names: Record<string, string> = t('states', { returnObjects: true });
  return names[code] ?? code;
}

/** Text as a search compares it: without case or accents. */
export function searchable(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

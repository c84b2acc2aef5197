import type { Language } from '@wallet/core/contract';
import type { DecimalSeparator } from '@wallet/core/typedAmount';
import { getLocales } from 'expo-localization';

export function deviceLanguage(): Language {
  const known = getLocales().find(({ languageCode }) => languageCode === 'en' || languageCode === 'es');
  return known?.languageCode === 'es' ? 'es' : 'en';
}

export function deviceDecimalSeparator(): DecimalSeparator {
  return getLocales()[0].decimalSeparator === ',' ? ',' : '.';
}

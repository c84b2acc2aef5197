import type { Language } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseLanguage, useLanguage } from '../state/language';
import { Chips, type Choice } from './Chips';

/** Each language under its own name. */
export const LANGUAGES: Choice<Language>[] = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];

export function LanguageChips({ alignEnd }: { alignEnd?: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Chips
      label={t('common.language')}
      choices={LANGUAGES}
      value={useLanguage()}
      onChange={chooseLanguage}
      alignEnd={alignEnd}
    />
  );
}

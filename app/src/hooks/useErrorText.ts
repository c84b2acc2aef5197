import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../text/errorText';
import { EssentialsContext } from './resources';

/** Puts a failure into words, on any screen. No failure gives undefined. */
export function useErrorText(): (error: unknown) => string | undefined {
  const { t } = useTranslation();
  const wording = use(EssentialsContext)?.wording;
  return (error) => (error ? errorText(error, wording ?? { t }) : undefined);
}

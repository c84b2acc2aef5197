import { useConfig, useWording } from '../../hooks/resources';

/** The app that people in Mexico receive money in, for a sentence. */
export function usePartnerName(): string {
  const { t } = useWording();
  return useConfig().partnerName ?? t('move.mexico.partner');
}

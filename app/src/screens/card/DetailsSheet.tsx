import type { RouteReply } from '@wallet/core/contract';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Lines } from '../../components/Lines';
import { ErrorNotice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { onBackground } from '../../device/foreground';
import { useCopy } from '../../hooks/useCopy';
import { useSubmit } from '../../hooks/useSubmit';
import { useWallet } from '../../state/SessionProvider';

const SHOWN_FOR_MS = 120_000;

/** Mount it only while it is open: the details live in its state, and in no cache. */
export function DetailsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { api } = useWallet();
  const { copy, result } = useCopy();
  const [details, setDetails] = useState<RouteReply<'POST /card/reveal'>>();
  const reveal = useSubmit(() => api.call('POST /card/reveal', {}).then(setDetails));
  const ask = useEffectEvent(reveal.run);
  const close = useEffectEvent(onClose);

  useEffect(() => {
    ask();
    const timer = setTimeout(() => close(), SHOWN_FOR_MS);
    const stopListening = onBackground(() => close());
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, []);

  const lines = [
    { label: t('card.details.number'), value: details?.number.replace(/\d{4}(?=\d)/g, '$& '), strong: true },
    { label: t('card.details.expiry'), value: details?.expiry, strong: true },
    { label: t('card.details.securityCode'), value: details?.securityCode, strong: true },
  ];
  return (
    <Sheet
      open
      onClose={onClose}
      title={t('card.details.title')}
      footer={
        <>
          <Button
            label={result ?? t('card.details.copy')}
            disabled={!details}
            onPress={() => details && void copy(details.number)}
          />
          <Button variant="secondary" label={t('common.close')} onPress={onClose} />
        </>
      }
    >
      <ErrorNotice error={reveal.error} onRetry={reveal.run} />
      {!reveal.error && <Lines lines={lines.filter(({ value }) => !details || value)} />}
      <AppText variant="meta" tone="muted">
        {t('card.details.warning')}
      </AppText>
    </Sheet>
  );
}

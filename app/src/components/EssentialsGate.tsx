import { useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EssentialsContext, useAccounts } from '../hooks/resources';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { useRead } from '../hooks/useRead';
import { refetch } from '../state/queryCache';
import { useSession } from '../state/SessionProvider';
import { createWording } from '../text/wording';
import { Button } from './Button';
import { Screen } from './Screen';
import { Unloaded } from './Unloaded';

/** Shows the wallet once the user and the table of currencies are known. */
export function EssentialsGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const queries = useQueryClient();
  const { data: user, error: userError } = useRead('GET /me', {});
  const { data: config, error: configError } = useRead('GET /config', {});
  const essentials = useMemo(
    () => user && config && { user, config, wording: createWording(t, config.currencies) },
    [user, config, t],
  );
  useLanguageSync(user);

  const newCurrency = useAccounts().data?.items.find(
    ({ currency }) => essentials && !essentials.wording.currencyOf(currency),
  )?.currency;
  useEffect(() => {
    if (newCurrency) void refetch(queries, ['/config']);
  }, [newCurrency, queries]);

  if (essentials) return <EssentialsContext value={essentials}>{children}</EssentialsContext>;
  const error = userError ?? configError;
  return (
    <Screen
      footer={
        error && <Button variant="secondary" label={t('common.signOut')} onPress={() => void signOut()} />
      }
    >
      <Unloaded error={error} onRetry={() => refetch(queries)} />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { LanguageChips } from '../../components/LanguageChips';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useUser, useWording } from '../../hooks/resources';
import { useWrite } from '../../hooks/useWrite';
import { useOnline } from '../../state/connectivity';
import { useSession } from '../../state/SessionProvider';

export function ProfileScreen(): ReactNode {
  const { t, currencies } = useWording();
  const { signOut } = useSession();
  const user = useUser();
  const online = useOnline();
  const change = useWrite('PATCH /me');
  return (
    <Screen>
      <Card title={t('profile.displayCurrency')}>
        <AppText variant="meta" tone="muted">
          {t('profile.displayCurrencyHint')}
        </AppText>
        <Chips
          label={t('profile.displayCurrency')}
          choices={currencies.map(({ code }) => ({ value: code, label: code }))}
          value={user.displayCurrency}
          disabled={!online || change.busy}
          onChange={(displayCurrency) => change.run({ body: { displayCurrency } })}
        />
        <ErrorNotice error={change.error} />
      </Card>
      <Card title={t('common.language')}>
        <LanguageChips />
      </Card>
      <Button variant="danger" label={t('common.signOut')} onPress={() => void signOut()} />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CurrencyChips } from '../../components/CurrencyChips';
import { LanguageChips } from '../../components/LanguageChips';
import { Lines } from '../../components/Lines';
import { ErrorNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useConfig, useUser } from '../../hooks/resources';
import { useWrite } from '../../hooks/useWrite';
import { useOnline } from '../../state/connectivity';
import { useLanguage } from '../../state/language';
import { useSession } from '../../state/SessionProvider';
import { countryName, stateName } from '../../text/places';
import type { ScreenProps } from '../routes';
import { PhoneSettings } from './PhoneSettings';

function Details(): ReactNode {
  const { t } = useTranslation();
  const { contact } = useConfig().operator;
  const user = useUser();
  const country = countryName(user.residenceCountry, useLanguage());
  const residence = user.residenceState ? `${stateName(user.residenceState, t)}, ${country}` : country;
  return (
    <Card title={t('profile.details')}>
      <Lines
        lines={[
          ...(user.name ? [{ label: t('profile.name'), value: user.name }] : []),
          { label: t('welcome.email'), value: user.email },
          { label: t('common.phone'), value: user.phone },
          { label: t('profile.residence'), value: residence },
          { label: t('profile.employer'), value: user.employerName },
        ]}
      />
      <AppText variant="meta" tone="muted">
        {t('profile.detailsHint', { contact })}
      </AppText>
    </Card>
  );
}

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const user = useUser();
  const online = useOnline();
  const change = useWrite('PATCH /me');
  return (
    <Screen>
      <Details />
      <Card title={t('profile.displayCurrency')}>
        <AppText variant="meta" tone="muted">
          {t('profile.displayCurrencyHint')}
        </AppText>
        <CurrencyChips
          label={t('profile.displayCurrency')}
          value={user.displayCurrency}
          disabled={!online || change.busy}
          onChange={(displayCurrency) => change.run({ body: { displayCurrency } })}
        />
        <ErrorNotice error={change.error} />
      </Card>
      <Card title={t('common.language')}>
        <LanguageChips />
      </Card>
      <PhoneSettings />
      <Button
        variant="secondary"
        label={t('profile.changeEmployer')}
        disabled={!online}
        onPress={() => navigation.navigate('ChangeEmployer')}
      />
      <Button variant="danger" label={t('common.signOut')} onPress={() => void signOut()} />
    </Screen>
  );
}

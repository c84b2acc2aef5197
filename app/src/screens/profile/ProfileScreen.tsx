import { phoneText } from '@wallet/core/phoneText';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CurrencyChips } from '../../components/CurrencyChips';
import { LanguageChips } from '../../components/LanguageChips';
import { Lines } from '../../components/Lines';
import { ErrorNotice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useConfig, useUser } from '../../hooks/resources';
import { useWrite } from '../../hooks/useWrite';
import { useOnline } from '../../state/connectivity';
import { useLanguage, useUnsavedLanguage } from '../../state/language';
import { useSession } from '../../state/SessionProvider';
import { countryName, stateName } from '../../text/places';
import type { ScreenProps } from '../routes';
import { MailSettings } from './MailSettings';
import { PhoneSettings } from './PhoneSettings';

const LINKS = [
  ['Statement', 'file-text'],
  ['Sessions', 'smartphone'],
  ['Help', 'help-circle'],
] as const;

function Details(): ReactNode {
  const { t } = useTranslation();
  const { contact } = useConfig().operator;
  const user = useUser();
  const country = countryName(user.residenceCountry, useLanguage());
  const residence = user.residenceState ? `${stateName(user.residenceState, t)}, ${country}` : country;
  return (
    <Card title={t('profile.details')}>
      <Row
        first
        initialsOf={user.name ?? user.email}
        title={user.name ?? user.email}
        subtitle={user.name && user.email}
      />
      <Lines
        lines={[
          { label: t('common.phone'), value: phoneText(user.phone) },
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
  const language = useLanguage();
  const mailedAlike = (useUnsavedLanguage() ?? user.language) === language;
  return (
    <Screen>
      <Details />
      <Card list>
        {LINKS.map(([route, icon], index) => (
          <Row
            key={route}
            first={index === 0}
            chevron
            icon={icon}
            title={t(`titles.${route}`)}
            subtitle={t(`profile.links.${route}`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
        <Row
          chevron
          icon="briefcase"
          title={t('profile.changeEmployer')}
          disabled={!online}
          onPress={() => navigation.navigate('ChangeEmployer')}
        />
      </Card>
      <Card title={t('profile.displayCurrency')}>
        <AppText variant="meta" tone="muted">
          {t('profile.displayCurrencyHint')}
        </AppText>
        <CurrencyChips
          wrap
          label={t('profile.displayCurrency')}
          value={user.displayCurrency}
          disabled={!online || change.busy}
          onChange={(displayCurrency) => change.run({ body: { displayCurrency } })}
        />
        <ErrorNotice error={change.error} />
      </Card>
      <Card title={t('common.language')}>
        <AppText variant="meta" tone="muted">
          {t(mailedAlike ? 'profile.languageHint' : `profile.languageOfMail.${user.language}`)}
        </AppText>
        <LanguageChips />
      </Card>
      <MailSettings />
      <PhoneSettings />
      <Button variant="danger" label={t('common.signOut')} onPress={() => void signOut()} />
    </Screen>
  );
}

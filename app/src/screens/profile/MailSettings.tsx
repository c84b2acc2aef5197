import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/Notice';
import { Toggle } from '../../components/Toggle';
import { useUser } from '../../hooks/resources';
import { useWrite } from '../../hooks/useWrite';
import { useOnline } from '../../state/connectivity';
import { space } from '../../theme';

const CHOICES = [
  ['mailMoneyIn', 'briefcase'],
  ['mailReminders', 'bell'],
] as const;

export function MailSettings(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const online = useOnline();
  const change = useWrite('PATCH /me');
  return (
    <>
      <Card list title={t('profile.mail.title')}>
        {CHOICES.map(([choice, icon]) => (
          <Toggle
            key={choice}
            listed="next"
            icon={icon}
            label={t(`profile.mail.${choice}`)}
            hint={t(`profile.mail.${choice}Hint`)}
            value={user[choice]}
            disabled={!online || change.busy}
            onChange={(wanted) => change.run({ body: { [choice]: wanted } })}
          />
        ))}
        <AppText variant="meta" tone="muted" style={{ marginBottom: space.sm }}>
          {t('profile.mail.always')}
        </AppText>
      </Card>
      <ErrorNotice error={change.error} />
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyNote } from './Card';
import { Screen } from './Screen';

/** The whole screen of a service that the wallet does not offer yet. */
export function NotOpenYet(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Card>
        <EmptyNote icon="clock" title={t('move.notOpen')} hint={t('move.notOpenHint')} />
      </Card>
    </Screen>
  );
}

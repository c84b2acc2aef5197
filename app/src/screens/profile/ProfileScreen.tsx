import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useSession } from '../../state/SessionProvider';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useSession();
  return (
    <Screen>
      <Button variant="danger" label={t('common.signOut')} onPress={() => void signOut()} />
    </Screen>
  );
}

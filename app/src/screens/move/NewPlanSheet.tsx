import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';

export function NewPlanSheet({ open, onClose }: { open: boolean; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const kinds = [
    { kind: 'payday', icon: 'briefcase', go: () => navigate('PaydayPlan') },
    { kind: 'target', icon: 'target', go: () => navigate('Rate', { from: 'USD', to: 'MXN' }) },
    { kind: 'bill', icon: 'repeat', go: () => navigate('Tabs', { screen: 'Bills' }, { pop: true }) },
  ] as const;
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('plans.new')}
      subtitle={t('move.plans.newHint')}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onClose} />}
    >
      <View>
        {kinds.map(({ kind, icon, go }, index) => (
          <Row
            key={kind}
            first={index === 0}
            chevron
            icon={icon}
            tint={kind === 'payday' ? 'positive' : undefined}
            title={t(`move.plans.${kind}`)}
            subtitle={t(`move.plans.${kind}Hint`)}
            onPress={() => {
              onClose();
              go();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

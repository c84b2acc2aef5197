import type { Card as PayrollCard } from '@wallet/core/contract';
import { USD } from '@wallet/core/money';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { useBalanceMinor, useWording } from '../../hooks/resources';
import { colors, space } from '../../theme';

const STATUS_TONES = { active: 'positive', frozen: 'link', closed: 'muted' } as const;

export function CardFace({ card: { status, last4 } }: { card: PayrollCard }): ReactNode {
  const { t, money } = useWording();
  const balanceMinor = useBalanceMinor(USD.code);
  const active = status === 'active';
  return (
    <Card style={[styles.face, active && styles.active]}>
      <View style={styles.top}>
        <Icon name={active ? 'credit-card' : 'lock'} size={20} />
        <AppText variant="strong" style={styles.name}>
          {t('card.name')}
        </AppText>
        <Badge label={t(`card.status.${status}`)} tone={STATUS_TONES[status]} />
      </View>
      <View accessible role="img" aria-label={t('card.endsIn', { last4 })}>
        <AppText variant="headline" tone={active ? 'text' : 'muted'} tabular>
          {`•••• •••• •••• ${last4}`}
        </AppText>
      </View>
      <View>
        <AppText variant="meta" tone="muted">
          {t('card.balance')}
        </AppText>
        {balanceMinor === undefined ? (
          <Skeleton width={120} height={22} />
        ) : (
          <AppText variant="heading" tabular>
            {money(balanceMinor, USD.code)}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: 176,
    justifyContent: 'space-between',
    padding: space.gutter,
    backgroundColor: colors.raised,
  },
  active: { borderColor: colors.action },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
});

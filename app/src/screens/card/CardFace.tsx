import type { Card as PayrollCard } from '@wallet/core/contract';
import { USD } from '@wallet/core/money';
import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Skeleton } from '../../components/Skeleton';
import { useBalanceMinor, useConfig, useUser, useWording } from '../../hooks/resources';
import { colors, radius, space } from '../../theme';

/** Blue while the card can pay, and grey when it cannot. */
function Ground({ active }: { active: boolean }): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={active ? colors.action : colors.outline} />
            <Stop offset="1" stopColor={active ? colors.deep : colors.raised} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        <Circle cx="104%" cy="-10%" r="160" fill={colors.text} opacity={0.12} />
      </Svg>
    </View>
  );
}

export function CardFace({ card: { status, last4 } }: { card: PayrollCard }): ReactNode {
  const { t, money } = useWording();
  const { operator } = useConfig();
  const { name } = useUser();
  const balanceMinor = useBalanceMinor(USD.code);
  return (
    <View style={styles.face}>
      <Ground active={status === 'active'} />
      <View style={styles.line}>
        <AppText variant="strong">{operator.name}</AppText>
        <Badge label={t(`card.status.${status}`)} tone="text" />
      </View>
      <View>
        <AppText variant="meta">{t('card.balance')}</AppText>
        {balanceMinor === undefined ? (
          <Skeleton width={140} height={30} />
        ) : (
          <AppText variant="title" tabular>
            {money(balanceMinor, USD.code)}
          </AppText>
        )}
      </View>
      <View style={styles.line}>
        {name !== undefined && <AppText variant="strong">{name.toUpperCase()}</AppText>}
        <View accessible role="img" aria-label={t('card.endsIn', { last4 })}>
          <AppText variant="strong" tabular>{`•••• •••• •••• ${last4}`}</AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: 200,
    justifyContent: 'space-between',
    gap: space.md,
    padding: space.gutter,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.deep,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});

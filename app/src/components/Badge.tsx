import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StatusTag } from '../text/transactionSummary';
import { colors, radius, space } from '../theme';
import { AppText } from './AppText';

export function Badge({ label, tone }: StatusTag): ReactNode {
  return (
    <View style={[styles.badge, { borderColor: colors[tone] }]}>
      <AppText variant="tag" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.sm, borderRadius: radius.pill, borderWidth: 1 },
});

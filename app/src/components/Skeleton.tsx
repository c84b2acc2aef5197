import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme';

export function Skeleton({
  width = '100%',
  height = 14,
}: {
  width?: DimensionValue;
  height?: number;
}): ReactNode {
  return <View aria-hidden style={[styles.bar, { width, height }]} />;
}

/** Stands in for a list of rows while it loads. */
export function SkeletonRows({ count = 3 }: { count?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={36} height={36} />
          <View style={styles.lines}>
            <Skeleton width="55%" height={12} />
            <Skeleton width="35%" height={10} />
          </View>
          <Skeleton width={72} height={12} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.pill, backgroundColor: colors.line },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 10 },
  lines: { flex: 1, gap: space.sm },
});

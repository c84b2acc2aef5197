import type { Biller } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { space } from '../../theme';

/** The sandbox's billers have real names, so they are marked wherever one could be taken for real. */
export function SampleMark({ billers }: { billers: Biller[] }): ReactNode {
  const { t } = useTranslation();
  if (!billers.some(({ sample }) => sample)) return null;
  return (
    <View accessible style={styles.mark}>
      <Badge label={t('bills.sample')} tone="muted" />
      <AppText variant="meta" tone="muted">
        {t('bills.sampleDetail')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
});

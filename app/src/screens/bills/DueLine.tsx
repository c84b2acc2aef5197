import type { AmountDue } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextLink } from '../../components/Button';
import { useWording } from '../../hooks/resources';
import { dotted } from '../../text/wording';
import { space } from '../../theme';
import { dueWords } from './billRules';

interface DueLineProps {
  due: AmountDue | undefined;
  looking: boolean;
  /** Puts the amount due in the field. Left out when it is there already. */
  onUse: (() => void) | undefined;
}

/** What the network says is due, under the amount. */
export function DueLine({ due, looking, onUse }: DueLineProps): ReactNode {
  const { t, money } = useWording();
  if (!due) {
    return (
      <AppText variant="meta" tone="muted">
        {t(looking ? 'bills.due.looking' : 'bills.due.unknown')}
      </AppText>
    );
  }
  const { text, tone } = dueWords(t, due);
  const owed = due.amountMinor > 0;
  return (
    <View style={styles.line}>
      <AppText variant="meta" tone={tone}>
        {dotted(owed && money(due.amountMinor, due.currency), text)}
      </AppText>
      {owed && onUse && <TextLink inline label={t('bills.due.use')} onPress={onUse} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
});

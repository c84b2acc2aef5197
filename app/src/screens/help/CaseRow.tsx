import { useNavigation } from '@react-navigation/native';
import type { SupportCase } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { dateText } from '../../text/dates';
import { dotted } from '../../text/wording';
import { space } from '../../theme';

/** A case and its reply. One about a transaction opens the receipt. */
export function CaseRow({
  reference,
  status,
  reason,
  transactionId,
  answerBy,
  reply,
  createdAt,
}: SupportCase): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isAboutWallet = reason === 'closeWallet' || reason === 'moneyAfterClosing';
  const state = t(`help.cases.${status}`);
  return (
    <View>
      <Row
        title={isAboutWallet ? t(`help.cases.${reason}`) : t(`receipt.report.reasons.${reason}`)}
        subtitle={dotted(reference, dateText(t, createdAt))}
        spoken={state}
        chevron={transactionId !== undefined}
        onPress={transactionId === undefined ? undefined : () => navigate('Receipt', { id: transactionId })}
      >
        <Badge label={state} tone={status === 'open' ? 'warning' : 'positive'} />
      </Row>
      <AppText tone={reply ? 'text' : 'muted'} style={styles.reply}>
        {reply ?? t('help.cases.answerBy', { date: dateText(t, answerBy) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ reply: { paddingBottom: space.md } });

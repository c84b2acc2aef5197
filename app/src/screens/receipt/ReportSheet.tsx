import type { CaseReason, Transaction } from '@wallet/core/contract';
import { CASE_ANSWER_BUSINESS_DAYS, MAX_LENGTH } from '@wallet/core/limits';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { WriteSheet } from '../../components/ConfirmSheets';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { TextField } from '../../components/TextField';
import { useWrite } from '../../hooks/useWrite';
import { space } from '../../theme';

type Reason = Exclude<CaseReason, 'closeWallet'>;

/** Only money that left can have been sent by someone else. */
function reasonsFor({ debitAccountId }: Transaction): Reason[] {
  return debitAccountId ? ['notReceived', 'wrongAmount', 'notMine', 'other'] : ['wrongAmount', 'other'];
}

interface ReportSheetProps {
  open: boolean;
  transaction: Transaction;
  onClose: () => void;
}

/** Opens a case. What was typed stays while the receipt does, so a stray tap outside loses nothing. */
export function ReportSheet({ open, transaction, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const [reason, setReason] = useState<Reason>();
  const [note, setNote] = useState('');
  const [tried, setTried] = useState(false);
  const report = useWrite('POST /cases', () => {
    setReason(undefined);
    setNote('');
    setTried(false);
    onClose();
  });
  const noteMissing = reason === 'other' && note.trim() === '';

  function send(): void {
    setTried(true);
    if (reason && !noteMissing)
      report.run({ body: { transactionId: transaction.id, reason, note: note.trim() || undefined } });
  }

  return (
    <WriteSheet
      open={open}
      title={t('receipt.report.action')}
      subtitle={t('receipt.report.hint', { days: CASE_ANSWER_BUSINESS_DAYS })}
      confirm={{ label: t('receipt.report.send'), disabled: !reason, onPress: send }}
      write={report}
      onClose={onClose}
    >
      <Field label={t('receipt.report.what')}>
        <View role="radiogroup" aria-label={t('receipt.report.what')}>
          {reasonsFor(transaction).map((each) => (
            <Tappable
              key={each}
              role="radio"
              label={t(`receipt.report.reasons.${each}`)}
              aria-checked={each === reason}
              onPress={() => setReason(each)}
              style={styles.reason}
            >
              <Icon
                name={each === reason ? 'check-circle' : 'circle'}
                size={20}
                tone={each === reason ? 'link' : 'muted'}
              />
              <AppText style={styles.grow}>{t(`receipt.report.reasons.${each}`)}</AppText>
            </Tappable>
          ))}
        </View>
      </Field>
      <TextField
        label={t('receipt.report.note')}
        error={tried && noteMissing ? t('receipt.report.noteMissing') : undefined}
        maxLength={MAX_LENGTH.caseNote}
        autoCorrect
        value={note}
        onChangeText={setNote}
      />
    </WriteSheet>
  );
}

const styles = StyleSheet.create({
  reason: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  grow: { flex: 1 },
});

import { type ReactNode, useEffectEvent, useLayoutEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button, TextLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { sharePdf } from '../../device/sharePdf';
import { useAccounts, useConfig, useTransaction, useWording } from '../../hooks/resources';
import { useSubmit } from '../../hooks/useSubmit';
import { useLanguage } from '../../state/language';
import { describeReceipt } from '../../text/receipt';
import { receiptHtml } from '../../text/receiptHtml';
import { dotted } from '../../text/wording';
import { space } from '../../theme';
import type { ScreenProps } from '../routes';
import { ReceiptBody } from './ReceiptBody';

export function ReceiptScreen({ navigation, route }: ScreenProps<'Receipt'>): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const language = useLanguage();
  const config = useConfig();
  const accounts = useAccounts().data?.items;
  const { data: transaction, error, refetch } = useTransaction(route.params.id);
  const receipt = transaction && describeReceipt(transaction, { ...wording, accounts, config });

  const share = useSubmit(async () => {
    const title = dotted(config.operator.name, `${t('titles.Receipt')} ${transaction?.reference}`);
    if (receipt) await sharePdf(receiptHtml(receipt, title, language), title);
  });
  const onShare = useEffectEvent(share.run);
  const canShare = receipt !== undefined && !share.busy;
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <View style={styles.headerLink}>
          <TextLink label={t('receipt.share')} disabled={!canShare} onPress={() => onShare()} />
        </View>
      ),
    });
  }, [navigation, t, canShare]);

  return (
    <Screen
      refreshable={transaction?.status !== 'completed'}
      footer={<Button variant="secondary" label={t('common.done')} onPress={navigation.goBack} />}
    >
      {share.error !== undefined && <Notice tone="negative" title={t('receipt.shareFailed')} />}
      {receipt ? (
        <ReceiptBody receipt={receipt} />
      ) : error ? (
        <ErrorNotice error={error} onRetry={refetch} />
      ) : (
        <Card list>
          <SkeletonRows />
        </Card>
      )}
    </Screen>
  );
}

// A phone's own header brings its margins.
const styles = StyleSheet.create({
  headerLink: { marginRight: Platform.select({ web: space.gutter, default: 0 }) },
});

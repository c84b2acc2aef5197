import Feather from '@expo/vector-icons/Feather';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { TextLink } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { Divider, Lines } from '../../components/Lines';
import { Row } from '../../components/Row';
import { useCopy } from '../../hooks/useCopy';
import type { Receipt } from '../../text/receipt';
import { colors, radius, space, washOf } from '../../theme';

const MARK_SIZE = 56;

const keepAmountsWhole = (text: string): string => text.replace(/\b([A-Z]{3}) (?=\d)/g, '$1\u00a0');

export function ReceiptTop({ receipt }: { receipt: Receipt }): ReactNode {
  const { icon, tint, headline, detail, tags } = receipt;
  return (
    <View aria-live="polite" style={styles.top}>
      <View style={[styles.halo, tint && { backgroundColor: washOf(tint) }]}>
        {icon === 'check' ? (
          <View style={styles.done}>
            <Feather aria-hidden name={icon} size={28} color={colors.page} />
          </View>
        ) : (
          <IconDisc name={icon} tone={tint} size={MARK_SIZE} />
        )}
      </View>
      <AppText variant="headline" role="heading" align="center">
        {keepAmountsWhole(headline)}
      </AppText>
      <AppText tone="muted" align="center">
        {detail}
      </AppText>
      <View testID="receipt-status" style={styles.tags}>
        {tags.map((tag) => (
          <Badge key={tag.label} {...tag} />
        ))}
      </View>
    </View>
  );
}

function Confirmation({ label, value, hint }: NonNullable<Receipt['confirmation']>): ReactNode {
  const { t } = useTranslation();
  const { copy, result } = useCopy();
  return (
    <Card style={styles.confirmation}>
      <AppText variant="meta" tone="muted">
        {label}
      </AppText>
      <View style={styles.number}>
        <AppText selectable variant="headline" tabular style={styles.shrink}>
          {value}
        </AppText>
        <TextLink inline label={result ?? t('receipt.copyNumber')} onPress={() => void copy(value)} />
      </View>
      <AppText variant="meta" tone="muted">
        {hint}
      </AppText>
    </Card>
  );
}

function Steps({ steps }: Pick<Receipt, 'steps'>): ReactNode {
  const { t } = useTranslation();
  if (steps.length === 0) return null;
  return (
    <Card list title={t('receipt.timeline')}>
      {steps.map(({ icon, tone, label, when }, index) => (
        <Row key={index} icon={icon} tint={tone} title={label} subtitle={when} />
      ))}
    </Card>
  );
}

/** A payment that has arrived leads with its proof, and any other with where it stands. */
export function ReceiptBody({ receipt, completed }: { receipt: Receipt; completed: boolean }): ReactNode {
  const { confirmation, steps, sections } = receipt;
  return (
    <>
      {confirmation && <Confirmation {...confirmation} />}
      {!completed && <Steps steps={steps} />}
      <Card>
        {sections.map((lines, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <Lines lines={lines} />
          </Fragment>
        ))}
      </Card>
      {completed && <Steps steps={steps} />}
    </>
  );
}

export function ReceiptHelp({ title, paragraphs }: Receipt['help']): ReactNode {
  return (
    <Card title={title}>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} selectable variant="meta" tone="muted">
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'center', gap: space.xs },
  halo: { padding: 6, marginBottom: space.xs, borderRadius: radius.pill },
  done: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.positive,
  },
  tags: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.xs },
  confirmation: { gap: 2 },
  number: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  shrink: { flexShrink: 1 },
});

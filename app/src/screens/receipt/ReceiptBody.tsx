import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon, IconDisc } from '../../components/Icon';
import { Divider, Lines } from '../../components/Lines';
import type { Receipt } from '../../text/receipt';
import { space } from '../../theme';

export function ReceiptBody({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View aria-live="polite" style={styles.top}>
        <IconDisc name={receipt.icon} size={52} />
        <AppText variant="headline" role="heading" align="center" style={styles.headline}>
          {receipt.headline}
        </AppText>
        <AppText tone="muted" align="center">
          {receipt.detail}
        </AppText>
        <View testID="receipt-status" style={styles.tags}>
          {receipt.tags.map((tag) => (
            <Badge key={tag.label} {...tag} />
          ))}
        </View>
      </View>
      {receipt.steps.length > 0 && (
        <Card title={t('receipt.timeline')}>
          {receipt.steps.map(({ icon, tone, label, when }, index) => (
            <View key={index} accessible style={styles.step}>
              <Icon name={icon} tone={tone} size={20} />
              <View style={styles.stepWords}>
                <AppText variant="strong">{label}</AppText>
                {when !== undefined && (
                  <AppText variant="meta" tone="muted">
                    {when}
                  </AppText>
                )}
              </View>
            </View>
          ))}
        </Card>
      )}
      <Card>
        {receipt.sections.map((lines, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <Lines lines={lines} />
          </Fragment>
        ))}
      </Card>
      {receipt.rights && (
        <Card title={receipt.rights.title}>
          {receipt.rights.paragraphs.map((paragraph) => (
            <AppText key={paragraph} selectable variant="meta" tone="muted">
              {paragraph}
            </AppText>
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'center', gap: space.xs },
  headline: { marginTop: space.xs },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.xs,
    marginTop: space.xs,
  },
  step: { flexDirection: 'row', gap: space.md },
  stepWords: { flex: 1 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCopy } from '../hooks/useCopy';
import type { Detail } from '../text/wording';
import { colors, space } from '../theme';
import { AppText } from './AppText';
import { TextLink } from './Button';
import { Skeleton } from './Skeleton';

function CopyLink({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const { copy, result } = useCopy();
  return <TextLink inline label={result ?? t('common.copy')} onPress={() => void copy(text)} />;
}

/** Labels on the left and values on the right. A pair too wide for one line takes two. */
export function Lines({ lines }: { lines: Detail[] }): ReactNode {
  return (
    <View style={styles.lines}>
      {lines.map(({ label, value, strong, tone, copyable }) => (
        <View key={label} testID={`line:${label}`} accessible={!copyable} style={styles.line}>
          <AppText tone="muted">{label}</AppText>
          <View style={styles.value}>
            {value === undefined ? (
              <Skeleton width={84} height={12} />
            ) : (
              <AppText
                variant={strong ? 'strong' : 'body'}
                tone={tone}
                align="right"
                tabular={!copyable}
                style={styles.text}
              >
                {value}
              </AppText>
            )}
            {copyable && value !== undefined && <CopyLink text={value} />}
          </View>
        </View>
      ))}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  lines: { gap: 6 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  value: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
  text: { flexShrink: 1 },
  divider: { height: 1, backgroundColor: colors.line },
});

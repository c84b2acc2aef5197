import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { announce } from '../device/announce';
import { FadeIn } from '../device/FadeIn';
import { useErrorText } from '../hooks/useErrorText';
import { colors, radius, space, type Tone } from '../theme';
import type { IconName } from '../theme/icons';
import { AppText } from './AppText';
import { type Action, PillButtons } from './Button';
import { Icon } from './Icon';

interface NoticeProps {
  title: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  /** Shows a spinner in place of the icon. */
  busy?: boolean;
  /** The detail matters as much as the title, and is set as large and as bright. */
  stressDetail?: boolean;
  actions?: Action[];
}

/** A message in the flow of the screen. Screen readers hear it as it appears. */
export function Notice({
  title,
  detail,
  tone = 'warning',
  icon = 'alert-circle',
  busy,
  stressDetail,
  actions = [],
}: NoticeProps): ReactNode {
  const spoken = stressDetail ? `${title}. ${detail}` : title;
  useEffect(() => announce(spoken), [spoken]);
  return (
    <FadeIn style={[styles.notice, { borderColor: colors[tone] }]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        <Icon name={icon} size={20} tone={tone} />
      )}
      <View style={styles.body}>
        <View role="alert" aria-live="polite" style={styles.words}>
          <AppText variant="strong">{title}</AppText>
          {detail !== undefined && (
            <AppText variant={stressDetail ? 'body' : 'meta'} tone={stressDetail ? 'text' : 'muted'}>
              {detail}
            </AppText>
          )}
        </View>
        <PillButtons actions={actions} style={styles.actions} />
      </View>
    </FadeIn>
  );
}

/** Shows a failure, or nothing without one. */
export function ErrorNotice({ error, onRetry }: { error: unknown; onRetry?: () => unknown }): ReactNode {
  const { t } = useTranslation();
  const title = useErrorText()(error);
  if (!title) return null;
  return (
    <Notice
      tone="negative"
      title={title}
      actions={onRetry && [{ label: t('common.tryAgain'), onPress: onRetry }]}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
  body: { flex: 1, gap: space.xs },
  words: { gap: 2 },
  actions: { marginBottom: -space.xs },
});

import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { announce } from '../device/announce';
import { useRead } from '../hooks/useRead';
import { useSession } from '../state/SessionProvider';
import { asOfText } from '../text/dates';
import { colors, space } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

function Banner({ message }: { message: string }): ReactNode {
  useEffect(() => announce(message), [message]);
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon name="wifi-off" size={14} tone="warning" />
      <AppText variant="label" tone="warning" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

function BannerWithTime(): ReactNode {
  const { t } = useTranslation();
  const asOf = useRead('GET /accounts', {}, { enabled: false }).data?.asOf;
  return (
    <Banner message={asOf ? t('common.offlineBalances', { asOf: asOfText(t, asOf) }) : t('common.offline')} />
  );
}

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  return useSession().state.status === 'signedIn' ? (
    <BannerWithTime />
  ) : (
    <Banner message={t('common.offline')} />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    backgroundColor: colors.raised,
  },
  message: { flexShrink: 1 },
});

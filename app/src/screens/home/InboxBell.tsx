import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../../components/CountBadge';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useInbox } from '../../hooks/useInbox';

export function InboxBell(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { unread } = useInbox();
  return (
    <Tappable
      label={unread > 0 ? t('inbox.withUnread', { number: unread }) : t('titles.Inbox')}
      onPress={() => navigate('Inbox')}
      style={styles.bell}
    >
      <View>
        <Icon name="bell" size={20} />
        <CountBadge count={unread} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({ bell: { alignItems: 'center' } });

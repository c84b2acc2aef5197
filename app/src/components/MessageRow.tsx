import { StackActions, useNavigation } from '@react-navigation/native';
import type { Message } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from './Row';
import { useWrite } from '../hooks/useWrite';
import { useOnline } from '../state/connectivity';
import { dotted } from '../text/wording';
import { colors, radius } from '../theme';
import { destinationOf, markOf } from './messageKinds';

/** A message. It opens what it is about, and is then read. */
export function MessageRow({ message, first }: { message: Message; first?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const markRead = useWrite('POST /messages/read');
  const { id, kind, title, body, read, needsAction } = message;
  const action = t(kind === 'billDue' ? 'bills.pay' : 'inbox.review');

  function open(): void {
    if (!read && online) markRead.run({ body: { ids: [id] } });
    const [name, params] = destinationOf(message);
    navigation.dispatch(name === 'Tabs' ? StackActions.popTo(name, params) : StackActions.push(name, params));
  }

  return (
    <View>
      <Row
        {...markOf(message)}
        title={title}
        subtitle={body}
        spoken={read ? undefined : t('inbox.unread')}
        button={needsAction ? { label: action, spoken: dotted(action, title), onPress: open } : undefined}
        chevron={!needsAction}
        first={first}
        onPress={open}
      />
      {!read && <View style={styles.unread} />}
    </View>
  );
}

const styles = StyleSheet.create({
  unread: {
    position: 'absolute',
    top: '50%',
    left: -10,
    width: 6,
    height: 6,
    marginTop: -3,
    borderRadius: radius.pill,
    backgroundColor: colors.link,
  },
});

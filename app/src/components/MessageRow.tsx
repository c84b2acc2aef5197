import { StackActions, useNavigation } from '@react-navigation/native';
import type { Message } from '@wallet/core/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../hooks/resources';
import { useWrite } from '../hooks/useWrite';
import { useOnline } from '../state/connectivity';
import { dayText } from '../text/dates';
import { dotted } from '../text/wording';
import { colors, radius } from '../theme';
import { destinationOf, isToldElsewhere, markOf } from './messageKinds';
import { Row } from './Row';

/** A message. It opens what it is about, and is then read. */
export const MessageRow = memo(function MessageRow({ message }: { message: Message }): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const online = useOnline();
  const markRead = useWrite('POST /messages/read');
  const { id, kind, title, body, read, needsAction } = message;
  const action = t(kind === 'billDue' ? 'bills.pay' : 'inbox.review');
  // What needs action stands under no day's heading, and its figures are that day's.
  const day = dayText(t, message.createdAt);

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
        subtitle={dotted(needsAction && day !== t('dates.today') && day, body)}
        subtitleLines={isToldElsewhere(message) ? 2 : undefined}
        spoken={read ? undefined : t('inbox.unread')}
        button={needsAction ? { label: action, spoken: dotted(action, title), onPress: open } : undefined}
        chevron={!needsAction}
        onPress={open}
      />
      {!read && <View style={styles.unread} />}
    </View>
  );
});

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

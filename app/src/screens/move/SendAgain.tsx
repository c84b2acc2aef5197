import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Flag } from '../../components/Flag';
import { InitialsDisc } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useWording } from '../../hooks/resources';
import { dotted } from '../../text/wording';
import { space } from '../../theme';
import { usePeoplePaid } from './usePeoplePaid';

const MOST_SHOWN = 12;

/** The people paid before. A tap fills in the form as it was last time, and sends nothing. */
export function SendAgain(): ReactNode {
  const { t, money } = useWording();
  const { navigate } = useNavigation();
  const people = usePeoplePaid().slice(0, MOST_SHOWN);
  if (people.length === 0) return null;
  return (
    <Card title={t('move.sendAgain')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.people}
      >
        {people.map((person) => {
          const { maskedName } = person;
          const { amountMinor, currency, accountId } = person.last;
          const inMexico = 'phone' in person;
          return (
            <Tappable
              key={inMexico ? person.id : person.to}
              label={dotted(maskedName, inMexico && t('titles.Mexico'), money(amountMinor, currency))}
              onPress={() =>
                inMexico
                  ? navigate('Mexico', { phone: person.phone, amountMinor, currency, accountId })
                  : navigate('Send', { person: { to: person.to, maskedName }, amountMinor, currency })
              }
              style={styles.person}
            >
              <InitialsDisc name={maskedName} size={46} />
              <View style={styles.name}>
                {inMexico && <Flag of="MX" size={14} />}
                <AppText variant="tag" numberOfLines={1} style={styles.shrink}>
                  {maskedName}
                </AppText>
              </View>
            </Tappable>
          );
        })}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -space.card },
  people: { gap: space.md, paddingHorizontal: space.card },
  person: { alignItems: 'center', gap: 6, minWidth: 64, maxWidth: 160 },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  shrink: { flexShrink: 1 },
});

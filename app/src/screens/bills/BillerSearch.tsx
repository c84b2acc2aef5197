import type { Biller } from '@wallet/core/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { TextField } from '../../components/TextField';
import { useLanguage } from '../../state/language';
import { countryName } from '../../text/places';
import { dotted } from '../../text/wording';
import { BILL_ICONS } from '../../theme/icons';
import { billersNamed } from './billRules';

const SHOWN = 6;

/** Finds a biller by the name on the bill, in any country. */
export function BillerSearch({
  billers,
  onPick,
}: {
  billers: Biller[];
  onPick: (biller: Biller) => void;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [search, setSearch] = useState('');
  const matches = search.trim() === '' ? undefined : billersNamed(billers, search);
  const hint = (): string | undefined => {
    if (matches?.length === 0) return t('bills.search.none');
    return matches && matches.length > SHOWN ? t('bills.search.more') : undefined;
  };

  return (
    <Card>
      <TextField
        label={t('bills.search.label')}
        placeholder={t('bills.search.placeholder')}
        hint={hint()}
        inputMode="search"
        autoComplete="off"
        value={search}
        onChangeText={setSearch}
      />
      {matches && matches.length > 0 && (
        <View>
          {matches.slice(0, SHOWN).map((biller, index) => (
            <Row
              key={biller.id}
              first={index === 0}
              icon={BILL_ICONS[biller.category]}
              tint={biller.category}
              title={biller.name}
              flag={biller.country}
              subtitle={dotted(
                countryName(biller.country, language),
                t(`bills.categories.${biller.category}`),
              )}
              onPress={() => {
                setSearch('');
                onPick(biller);
              }}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

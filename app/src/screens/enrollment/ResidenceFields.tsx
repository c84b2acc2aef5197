import { US_STATES } from '@wallet/core/gate';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Choice } from '../../components/Chips';
import { PickerField } from '../../components/PickerField';
import { useLanguage } from '../../state/language';
import { COUNTRY_CODES, countryName, searchable, stateName } from '../../text/places';

const LIKELIEST_COUNTRIES = ['US', 'MX'];

function byName(codes: readonly string[], nameOf: (code: string) => string): Choice<string>[] {
  return codes
    .map((value) => ({ value, label: nameOf(value), order: searchable(nameOf(value)) }))
    .sort((one, other) => (one.order < other.order ? -1 : 1));
}

interface ResidenceFieldsProps {
  country: string;
  state: string;
  stateError: string | undefined;
  onCountry: (country: string) => void;
  onState: (state: string) => void;
}

export function ResidenceFields({
  country,
  state,
  stateError,
  onCountry,
  onState,
}: ResidenceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const states = useMemo(() => byName(US_STATES, (code) => stateName(code, t)), [t]);
  const countries = useMemo(
    () => [
      ...LIKELIEST_COUNTRIES.map((value) => ({ value, label: countryName(value, language) })),
      ...byName(
        COUNTRY_CODES.filter((code) => !LIKELIEST_COUNTRIES.includes(code)),
        (code) => countryName(code, language),
      ),
    ],
    [language],
  );
  return (
    <>
      <PickerField label={t('enrollment.country')} choices={countries} value={country} onChange={onCountry} />
      {country === 'US' && (
        <PickerField
          label={t('enrollment.state')}
          choices={states}
          value={state}
          error={stateError}
          onChange={onState}
        />
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateInput } from '../device/DateInput';
import type { DateInputProps } from '../device/dateInputProps';
import { useLanguage } from '../state/language';
import { dateText } from '../text/dates';
import { Field, type FieldProps, inputBorder, inputBox } from './Field';

type DateFieldProps = FieldProps & Pick<DateInputProps, 'value' | 'onChange' | 'min' | 'max' | 'firstShown'>;

export function DateField({ label, hint, error, ...input }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={label} hint={hint} error={error}>
      <DateInput
        {...input}
        label={label}
        language={useLanguage()}
        valueText={input.value ? dateText(t, input.value, { withYear: true }) : t('common.choose')}
        style={{ ...inputBox, ...inputBorder(error) }}
      />
    </Field>
  );
}

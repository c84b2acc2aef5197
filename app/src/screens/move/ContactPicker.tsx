import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { FieldError } from '../../components/Field';
import { addressBook } from '../../device/contacts';
import { useContacts } from '../../hooks/useContacts';
import { useSubmit } from '../../hooks/useSubmit';

interface ContactPickerProps {
  /** The text of the field that it fills. */
  value: string;
  onPick: (phoneOrEmail: string) => void;
  phonesOnly?: boolean;
  disabled?: boolean;
}

/** Fills a field from the address book. The contact's other numbers are offered as chips. */
export function ContactPicker({ value, onPick, phonesOnly, disabled }: ContactPickerProps): ReactNode {
  const { t } = useTranslation();
  const { access, switchedOff, ask } = useContacts();
  const [details, setDetails] = useState<string[]>([]);
  const [problem, setProblem] = useState<'denied' | 'empty'>();
  const pick = useSubmit(async () => {
    setProblem(undefined);
    if (!(await ask())) return setProblem('denied');
    const contact = await addressBook.pick();
    if (!contact) return;
    const found = [...new Set(phonesOnly ? contact.phones : [...contact.phones, ...contact.emails])];
    setDetails(found);
    if (found[0]) onPick(found[0]);
    else setProblem('empty');
  });
  if (!access || access === 'unavailable' || switchedOff) return null;

  const shownProblem = pick.error ? 'failed' : problem;
  return (
    <View style={styles.picker}>
      {details.length > 1 && details.includes(value) && (
        <Chips
          label={t('move.contactDetails')}
          choices={details.map((detail) => ({ value: detail, label: detail }))}
          value={value}
          onChange={onPick}
          disabled={disabled}
        />
      )}
      <PillButton label={t('move.pickContact')} disabled={disabled} onPress={pick.run} />
      <FieldError message={shownProblem && t(`move.contacts.${shownProblem}`)} />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'flex-start' } });

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { searchable } from '../text/places';
import { colors, space } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { EmptyNote } from './Card';
import type { Choice } from './Chips';
import { Field, type FieldProps, inputBorder, inputBox } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { TextField } from './TextField';

interface PickerFieldProps extends FieldProps {
  choices: Choice<string>[];
  value: string | undefined;
  onChange: (value: string) => void;
}

/** One choice out of many, from a searchable sheet. */
export function PickerField({ choices, value, onChange, ...field }: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const chosen = choices.find((choice) => choice.value === value);
  const wanted = searchable(search ?? '');
  const matches =
    search === undefined
      ? []
      : choices.filter(
          (choice) => searchable(choice.label).includes(wanted) || searchable(choice.value) === wanted,
        );
  const close = (): void => setSearch(undefined);

  return (
    <Field {...field}>
      <Tappable
        label={`${field.label}: ${chosen?.label ?? t('common.choose')}`}
        onPress={() => {
          Keyboard.dismiss();
          setSearch('');
        }}
        style={[inputBox, inputBorder(field.error), styles.line]}
      >
        <AppText variant="input" tone={chosen ? 'text' : 'muted'} style={styles.grow}>
          {chosen?.label ?? t('common.choose')}
        </AppText>
        <Icon name="chevron-down" />
      </Tappable>
      <Sheet
        open={search !== undefined}
        onClose={close}
        title={field.label}
        header={
          <TextField
            label={t('common.search')}
            inputMode="search"
            value={search ?? ''}
            onChangeText={setSearch}
          />
        }
        footer={<Button variant="secondary" label={t('common.cancel')} onPress={close} />}
      >
        {matches.length === 0 && <EmptyNote icon="search" title={t('common.noMatches')} />}
        <View role="radiogroup" aria-label={field.label}>
          {matches.map((choice) => (
            <Tappable
              key={choice.value}
              role="radio"
              label={choice.label}
              aria-checked={choice === chosen}
              onPress={() => {
                onChange(choice.value);
                close();
              }}
              style={[styles.line, styles.choice]}
            >
              <AppText variant="input" style={styles.grow}>
                {choice.label}
              </AppText>
              {choice === chosen && <Icon name="check" />}
            </Tappable>
          ))}
        </View>
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  choice: { paddingVertical: space.md, borderBottomWidth: 1, borderBottomColor: colors.line },
  grow: { flex: 1 },
});

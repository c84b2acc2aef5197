import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, Text } from 'react-native';
import { calendarDateOf, noonOn } from '../text/dates';
import { colors, opacity, typography } from '../theme';
import { type DateInputProps, EARLIEST_DATE } from './dateInputProps';

/** Picks a calendar date. It goes in and out by local parts, so no time zone can shift the day. */
export function DateInput(props: DateInputProps): ReactNode {
  const { label, value, valueText, language, onChange, style, min = EARLIEST_DATE } = props;
  const { max = calendarDateOf(new Date()), firstShown = max } = props;
  const [open, setOpen] = useState(false);
  const picker = {
    mode: 'date',
    display: 'spinner',
    value: noonOn(value || firstShown),
    minimumDate: noonOn(min),
    maximumDate: noonOn(max),
    onValueChange: (_: unknown, picked: Date) => onChange(calendarDateOf(picked)),
  } as const;

  function toggle(): void {
    Keyboard.dismiss();
    // Android's picker is a dialog, which as a component would open again on every render. iOS's stays in the form.
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    if (!value) onChange(firstShown);
    setOpen(!open);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText}
        onPress={toggle}
        style={({ pressed }) => [style, styles.field, pressed && styles.pressed]}
      >
        <Text style={[typography.input, { color: value ? colors.text : colors.muted }]}>{valueText}</Text>
      </Pressable>
      {open && <DateTimePicker {...picker} themeVariant="dark" locale={language} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  pressed: { opacity: opacity.pressed },
});

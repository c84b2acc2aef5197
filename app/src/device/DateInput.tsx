import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, Text } from 'react-native';
import { calendarDateOf, noonOn } from '../text/dates';
import { colors, opacity, typography } from '../theme';
import type { DateInputProps } from './dateInputProps';

const FIRST_SHOWN = '1990-01-01';

/** Picks a past calendar date. It goes in and out by local parts, so no time zone can shift the day. */
export function DateInput({ label, value, valueText, language, onChange, style }: DateInputProps): ReactNode {
  const [open, setOpen] = useState(false);
  // Android's picker is a dialog that opens again on every render while mounted; iOS's stays in the form.
  const isDialog = Platform.OS === 'android';

  function toggle(): void {
    Keyboard.dismiss();
    if (!isDialog && !value) onChange(FIRST_SHOWN);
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
      {open && (
        <DateTimePicker
          mode="date"
          display="spinner"
          themeVariant="dark"
          locale={language}
          value={noonOn(value || FIRST_SHOWN)}
          minimumDate={noonOn('1900-01-01')}
          maximumDate={new Date()}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, picked) => {
            setOpen(!isDialog);
            onChange(calendarDateOf(picked));
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  pressed: { opacity: opacity.pressed },
});

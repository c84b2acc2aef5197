import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useWording } from '../hooks/resources';
import { colors, fonts, MAX_TEXT_SCALE, radius, space } from '../theme';
import { AppText } from './AppText';
import { FieldError, inputBorder } from './Field';

const LONG_TEXT = 12;

function differByOneCharacter(one: string, other: string): boolean {
  const [shorter, longer] = one.length < other.length ? [one, other] : [other, one];
  return [...longer].some((_, at) => longer.slice(0, at) + longer.slice(at + 1) === shorter);
}

interface AmountFieldProps {
  /** For screen readers; put the visible label in the card or `Field` around it. */
  label: string;
  currency: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
  disabled?: boolean;
  autoFocus?: boolean;
  /** The value is not known yet, so no zero is suggested. */
  pending?: boolean;
}

/** Takes an amount as text. Read it with `useTypedAmount`. */
export function AmountField({
  label,
  currency,
  value,
  onChangeText,
  error,
  disabled,
  autoFocus,
  pending,
}: AmountFieldProps): ReactNode {
  const { amount, currencyOf } = useWording();
  const [focused, setFocused] = useState(false);
  const wholeOnly = currencyOf(currency)?.decimals === 0;
  const [lastTyped, setLastTyped] = useState('');
  const filledIn = value !== '' && value !== lastTyped;

  // Deleting from a figure that the app filled in would take "1,782" to "1,78", which reads as 1.78.
  function change(text: string): void {
    const editsOurFigure =
      filledIn && (wholeOnly ? /,/ : /,.*\./).test(value) && differByOneCharacter(value, text);
    const typed = editsOurFigure ? text.replaceAll(',', '') : text;
    setLastTyped(typed);
    onChangeText(typed);
  }

  return (
    <>
      <View style={[styles.box, (focused || error !== undefined) && inputBorder(error, focused)]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? currency}
          inputMode={wholeOnly ? 'numeric' : 'decimal'}
          keyboardAppearance="dark"
          autoComplete="off"
          autoFocus={autoFocus}
          selectTextOnFocus={filledIn}
          readOnly={disabled}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholder={pending ? '…' : amount(0, currency)}
          placeholderTextColor={colors.muted}
          value={value}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, value.length > LONG_TEXT && styles.long, disabled && styles.disabled]}
        />
        <AppText variant="strong" tone="muted">
          {currency}
        </AppText>
      </View>
      <FieldError message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: fonts.heavy,
    fontSize: 24,
    fontVariant: ['tabular-nums'],
  },
  long: { fontSize: 17 },
  disabled: { color: colors.muted },
});

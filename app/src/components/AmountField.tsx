import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { useWording } from '../hooks/resources';
import { colors, COLUMN_WIDTH, fonts, maxScaleOf, radius, space } from '../theme';
import { AppText } from './AppText';
import { FieldError, inputBorder } from './Field';

const FONT_SIZE = 24;
const LONGEST_AMOUNT = '100,000,000,000.00'.length;
/** In ems. */
const DIGIT_WIDTH = 0.65;
/** In points: the gutters, paddings and gap around the input, and its currency code at normal text size. */
const BESIDE_INPUT = { frame: 96, code: 34 };

/** The largest type in which every digit of the amount is in view. */
function useFittingFontSize(text: string): number {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, maxScaleOf(FONT_SIZE));
  const room = Math.min(width, COLUMN_WIDTH) - BESIDE_INPUT.frame - BESIDE_INPUT.code * scale;
  return Math.min(
    FONT_SIZE,
    Math.floor(room / (Math.min(text.length, LONGEST_AMOUNT) * DIGIT_WIDTH * scale)),
  );
}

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
  const fontSize = useFittingFontSize(value);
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
          maxFontSizeMultiplier={maxScaleOf(FONT_SIZE)}
          placeholder={pending ? '…' : amount(0, currency)}
          placeholderTextColor={colors.muted}
          value={value}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, { fontSize }, disabled && styles.disabled]}
        />
        <AppText variant="strong" tone="muted" maxScale={maxScaleOf(FONT_SIZE)}>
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
    fontVariant: ['tabular-nums'],
  },
  disabled: { color: colors.muted },
});

import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { formatWithMask, type Mask } from 'react-native-mask-input';
import { colors, maxScaleOf } from '../theme';
import { Field, type FieldProps, inputBorder, inputBox } from './Field';

/** Keeps all 16 digits of an account number in view. */
const MAX_NUMBER_SCALE = 1.3;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onChange'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Text that runs past the end of a mask is cut, so return a longer mask, from a function, for longer text. */
  mask?: Mask;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  mask,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const masked = (text: string): string => formatWithMask({ text, mask }).masked;
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        autoCorrect={false}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={mask ? MAX_NUMBER_SCALE : maxScaleOf(inputBox.fontSize)}
        placeholderTextColor={colors.muted}
        value={masked(value)}
        onChangeText={(text) => onChangeText(masked(text))}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[inputBox, inputBorder(error, focused)]}
        {...input}
      />
    </Field>
  );
}

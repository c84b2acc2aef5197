import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { formatWithMask, type Mask } from 'react-native-mask-input';
import { colors, MAX_TEXT_SCALE } from '../theme';
import { Field, type FieldProps, inputBorder, inputBox } from './Field';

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
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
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

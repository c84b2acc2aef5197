import type { ReactNode } from 'react';
import type { MaskArray } from 'react-native-mask-input';
import { TextField, type TextFieldProps } from './TextField';

const maskOf = (shape: string): MaskArray => [...shape].map((mark) => (mark === '#' ? /\d/ : mark));

const NATIONAL_MASKS: Record<string, MaskArray> = {
  US: maskOf('(###) ###-####'),
  CA: maskOf('(###) ###-####'),
  MX: maskOf('## #### ####'),
};
const ANY_NUMBER: MaskArray = Array.from({ length: 20 }, () => /[+\d]/);

/** Ten national digits are grouped. A longer number, or one with a `+`, is kept whole for the server to read. */
export function PhoneField({
  country,
  ...field
}: Omit<TextFieldProps, 'mask'> & { country: string }): ReactNode {
  const mask = (text = ''): MaskArray =>
    text.includes('+') || text.replace(/\D/g, '').length > 10
      ? ANY_NUMBER
      : (NATIONAL_MASKS[country] ?? ANY_NUMBER);
  return <TextField inputMode="tel" mask={mask} {...field} />;
}

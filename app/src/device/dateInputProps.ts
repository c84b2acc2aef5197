import type { TextStyle, ViewStyle } from 'react-native';

export const EARLIEST_DATE = '1900-01-01';

export interface DateInputProps {
  label: string;
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  /** The value in words, or a prompt while there is none. */
  valueText: string;
  min?: string;
  /** Today, if left out. */
  max?: string;
  /** Where a phone's picker opens while there is no value. `max`, if left out. */
  firstShown?: string;
  language: string;
  onChange: (date: string) => void;
  style: ViewStyle & TextStyle;
}

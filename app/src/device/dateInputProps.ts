import type { TextStyle, ViewStyle } from 'react-native';

export interface DateInputProps {
  label: string;
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  /** The value in words, or a prompt while there is none. */
  valueText: string;
  language: string;
  onChange: (date: string) => void;
  style: ViewStyle & TextStyle;
}

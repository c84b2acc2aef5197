import type { CSSProperties, ReactNode } from 'react';
import { calendarDateOf } from '../text/dates';
import type { DateInputProps } from './dateInputProps';

export function DateInput({ label, value, language, onChange, style }: DateInputProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      lang={language}
      value={value}
      min="1900-01-01"
      max={calendarDateOf(new Date())}
      onChange={(event) => onChange(event.target.value)}
      style={{ ...(style as CSSProperties), borderStyle: 'solid', boxSizing: 'border-box', width: '100%' }}
    />
  );
}

import type { CSSProperties, ReactNode } from 'react';
import { calendarDateOf } from '../text/dates';
import { type DateInputProps, EARLIEST_DATE } from './dateInputProps';

export function DateInput({ label, value, min, max, language, onChange, style }: DateInputProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      lang={language}
      value={value}
      min={min ?? EARLIEST_DATE}
      max={max ?? calendarDateOf(new Date())}
      onChange={(event) => onChange(event.target.value)}
      style={{ ...(style as CSSProperties), borderStyle: 'solid', boxSizing: 'border-box', width: '100%' }}
    />
  );
}

import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { WriteSheet, type WriteSheetProps } from './ConfirmSheets';

interface QuestionSheetProps extends Omit<WriteSheetProps, 'children'> {
  detail: string;
}

/** Asks before something is cancelled, removed or thrown away. */
export function QuestionSheet({ detail, confirm, ...sheet }: QuestionSheetProps): ReactNode {
  return (
    <WriteSheet {...sheet} confirm={confirm && { ...confirm, variant: 'danger' }}>
      <AppText>{detail}</AppText>
    </WriteSheet>
  );
}

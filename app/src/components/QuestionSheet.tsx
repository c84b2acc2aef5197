import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { type Action, Button } from './Button';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';

interface QuestionSheetProps {
  open: boolean;
  title: string;
  subtitle?: string;
  detail: string;
  /** What cannot be undone. Left out when there is only something to say. */
  confirm?: Action;
  /** The label of the button that changes nothing. */
  keep: string;
  onClose: () => void;
  busy?: boolean;
  error?: unknown;
}

/** Asks before something is cancelled, removed or thrown away. */
export function QuestionSheet({
  detail,
  confirm,
  keep,
  onClose,
  busy,
  error,
  ...sheet
}: QuestionSheetProps): ReactNode {
  return (
    <Sheet
      {...sheet}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          {confirm && <Button variant="danger" busy={busy} {...confirm} />}
          <Button variant="secondary" label={keep} disabled={confirm && busy} onPress={onClose} />
        </>
      }
    >
      <AppText>{detail}</AppText>
    </Sheet>
  );
}

import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Submission } from '../hooks/useSubmit';
import { useOnline } from '../state/connectivity';
import { Button, type ButtonProps } from './Button';
import { MoneyButton, type MoneyButtonProps } from './MoneyButton';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';

interface ConfirmProps extends PropsWithChildren {
  open: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  tall?: boolean;
  /** The label of the button that changes nothing, if not Cancel. */
  closeLabel?: string;
}

interface ConfirmSheetProps extends ConfirmProps {
  button: ReactNode;
  busy: boolean;
}

function ConfirmSheet({ button, busy, closeLabel, onClose, ...sheet }: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const close = (): void => (busy ? undefined : onClose());
  return (
    <Sheet
      {...sheet}
      onClose={close}
      footer={
        <>
          {button}
          <Button
            variant="secondary"
            label={closeLabel ?? t('common.cancel')}
            disabled={busy}
            onPress={close}
          />
        </>
      }
    />
  );
}

interface MoneySheetProps extends ConfirmProps, Pick<MoneyButtonProps, 'action'> {
  confirm: Omit<MoneyButtonProps, 'action'>;
  /** What must be read before paying. It stays with the button. */
  notices?: ReactNode;
}

/** A sheet whose button moves money. */
export function MoneySheet({ action, confirm, notices, ...sheet }: MoneySheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...sheet}
      busy={action.busy}
      // Once a payment is under way, closing no longer cancels it.
      closeLabel={action.locked ? t('common.close') : undefined}
      button={
        <>
          {notices}
          <MoneyButton action={action} {...confirm} />
        </>
      }
    />
  );
}

export interface WriteSheetProps extends ConfirmProps {
  /** Left out when the button needs no server. */
  write?: Omit<Submission<never>, 'run'>;
  /** Left out when there is only something to say. */
  confirm?: ButtonProps;
}

/** A sheet whose button saves something. */
export function WriteSheet({ write, confirm, onClose, ...sheet }: WriteSheetProps): ReactNode {
  const online = useOnline();
  const busy = write?.busy ?? false;
  return (
    <ConfirmSheet
      {...sheet}
      busy={busy}
      onClose={() => {
        write?.clearError();
        onClose();
      }}
      button={
        <>
          <ErrorNotice error={write?.error} />
          {confirm && <Button {...confirm} busy={busy} disabled={confirm.disabled || (write && !online)} />}
        </>
      }
    />
  );
}

import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MoneyActionState } from '../hooks/useMoneyAction';
import type { Submission } from '../hooks/useSubmit';
import { useOnline } from '../state/connectivity';
import { type Action, Button } from './Button';
import { MoneyButton } from './MoneyButton';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';

interface ConfirmProps extends PropsWithChildren {
  open: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
}

interface ConfirmSheetProps extends ConfirmProps {
  button: ReactNode;
  busy: boolean;
  /** Closing no longer stops anything, so it is not called Cancel. */
  underWay?: boolean;
}

function ConfirmSheet({ button, busy, underWay, onClose, ...sheet }: ConfirmSheetProps): ReactNode {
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
            label={t(underWay ? 'common.close' : 'common.cancel')}
            disabled={busy}
            onPress={close}
          />
        </>
      }
    />
  );
}

/** A sheet whose button moves money. */
export function MoneySheet({
  action,
  confirm,
  ...sheet
}: ConfirmProps & { action: MoneyActionState; confirm: Action }): ReactNode {
  return (
    <ConfirmSheet
      {...sheet}
      busy={action.busy}
      underWay={action.locked}
      button={<MoneyButton action={action} {...confirm} />}
    />
  );
}

interface WriteSheetProps extends ConfirmProps {
  write: Omit<Submission<never>, 'run'>;
  confirm: Action;
}

/** A sheet whose button saves something. */
export function WriteSheet({ write, confirm, onClose, ...sheet }: WriteSheetProps): ReactNode {
  const online = useOnline();
  return (
    <ConfirmSheet
      {...sheet}
      busy={write.busy}
      onClose={() => {
        write.clearError();
        onClose();
      }}
      button={
        <>
          <ErrorNotice error={write.error} />
          <Button {...confirm} busy={write.busy} disabled={confirm.disabled || !online} />
        </>
      }
    />
  );
}

import type { RouteReply } from '@wallet/core/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode } from '../../api/errors';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/Notice';
import { PhoneField } from '../../components/PhoneField';
import { Screen } from '../../components/Screen';
import { useSubmit } from '../../hooks/useSubmit';
import { useOnline } from '../../state/connectivity';
import { useWallet } from '../../state/SessionProvider';
import { ContactPicker } from './ContactPicker';

export type MexicoRecipient = RouteReply<'POST /xborder/lookup'>;

interface MexicoRecipientStepProps {
  phone: string;
  onPhone: (phone: string) => void;
  onFound: (recipient: MexicoRecipient) => void;
}

export function MexicoRecipientStep({ phone, onPhone, onFound }: MexicoRecipientStepProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useWallet();
  const online = useOnline();
  const find = useSubmit(() => api.call('POST /xborder/lookup', { body: { phone } }).then(onFound));
  const canFind = online && phone !== '';
  const problem = hasCode(find.error, 'VALIDATION', 'RECIPIENT_NOT_FOUND')
    ? t(find.error.code === 'VALIDATION' ? 'move.mexico.phoneInvalid' : 'move.mexico.notFound')
    : undefined;

  function edit(text: string): void {
    onPhone(text);
    find.clearError();
  }

  return (
    <Screen
      footer={
        <>
          {!problem && <ErrorNotice error={find.error} />}
          <Button label={t('move.mexico.find')} busy={find.busy} disabled={!canFind} onPress={find.run} />
        </>
      }
    >
      <Card>
        <PhoneField
          country="MX"
          label={t('move.mexico.phone')}
          hint={t('move.mexico.phoneHint')}
          error={problem}
          autoComplete="off"
          value={phone}
          onChangeText={edit}
          onSubmitEditing={() => canFind && find.run()}
        />
        <ContactPicker phonesOnly value={phone} onPick={edit} />
      </Card>
    </Screen>
  );
}

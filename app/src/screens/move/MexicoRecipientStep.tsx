import { phoneText } from '@wallet/core/phoneText';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode } from '../../api/errors';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/Notice';
import { PhoneField } from '../../components/PhoneField';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { WalletStatusNotice } from '../../components/WalletStatusNotice';
import type { Submission } from '../../hooks/useSubmit';
import { useOnline } from '../../state/connectivity';
import { ContactPicker } from './ContactPicker';
import { usePartnerName } from './usePartnerName';
import { usePaidInMexico } from './usePeoplePaid';

interface MexicoRecipientStepProps {
  phone: string;
  onPhone: (phone: string) => void;
  /** Looks a number up with the partner. */
  find: Submission<string>;
}

export function MexicoRecipientStep({ phone, onPhone, find }: MexicoRecipientStepProps): ReactNode {
  const { t } = useTranslation();
  const partner = usePartnerName();
  const paidBefore = usePaidInMexico();
  const online = useOnline();
  const canFind = online && phone !== '';
  const problem = hasCode(find.error, 'VALIDATION', 'RECIPIENT_NOT_FOUND')
    ? t(find.error.code === 'VALIDATION' ? 'move.mexico.phoneInvalid' : 'move.mexico.notFound', { partner })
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
          <Button
            label={t('move.mexico.find')}
            busy={find.busy}
            disabled={!canFind}
            onPress={() => find.run(phone)}
          />
        </>
      }
    >
      <WalletStatusNotice />
      <Card>
        <PhoneField
          country="MX"
          label={t('move.mexico.phone')}
          hint={t('move.mexico.phoneHint', { partner })}
          error={problem}
          autoComplete="off"
          value={phone}
          onChangeText={edit}
          onSubmitEditing={() => canFind && find.run(phone)}
        />
        <ContactPicker phonesOnly value={phone} onPick={edit} />
      </Card>
      {paidBefore.length > 0 && (
        <Card list title={t('move.sendAgain')}>
          {paidBefore.map((person) => (
            <Row
              key={person.id}
              chevron
              initialsOf={person.maskedName}
              title={person.maskedName}
              subtitle={phoneText(person.phone)}
              disabled={!online || find.busy}
              onPress={() => {
                onPhone(person.phone);
                find.run(person.phone);
              }}
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}

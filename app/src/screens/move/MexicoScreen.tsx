import type { XBorderRecipient } from '@wallet/core/contract';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useBackStep } from '../../hooks/useBackStep';
import { useTrackedPayment } from '../../hooks/useMoneyAction';
import { useSubmit } from '../../hooks/useSubmit';
import { useWallet } from '../../state/SessionProvider';
import type { ScreenProps } from '../routes';
import { MexicoAmountStep } from './MexicoAmountStep';
import { MexicoRecipientStep } from './MexicoRecipientStep';
import { TransferGate } from './TransferGate';
import { useMexicoForm } from './useMexicoForm';

function MexicoSteps({ navigation, route: { params } }: ScreenProps<'Mexico'>): ReactNode {
  const { api } = useWallet();
  const form = useMexicoForm(params);
  const [phone, setPhone] = useState(params?.phone ?? '');
  const [recipient, setRecipient] = useState<XBorderRecipient>();
  // Someone paid before is looked up again too, since a number can pass to another person.
  const find = useSubmit((typed: string) =>
    api.call('POST /xborder/lookup', { body: { phone: typed } }).then(setRecipient),
  );
  const findGiven = useEffectEvent(() => params?.phone && find.run(params.phone));
  useEffect(() => void findGiven(), []);

  const changeRecipient = (): void => setRecipient(undefined);
  const paying = useTrackedPayment() !== undefined;
  // Back leaves the screen if its first step was skipped, or if a payment is under way.
  useBackStep(recipient !== undefined && phone !== params?.phone && !paying, changeRecipient);

  if (!recipient) return <MexicoRecipientStep phone={phone} onPhone={setPhone} find={find} />;
  return (
    <MexicoAmountStep
      recipient={recipient}
      form={form}
      onChangeRecipient={changeRecipient}
      onSent={(id) => navigation.replace('Receipt', { id })}
    />
  );
}

export function MexicoScreen(props: ScreenProps<'Mexico'>): ReactNode {
  return (
    <TransferGate>
      <MexicoSteps {...props} />
    </TransferGate>
  );
}

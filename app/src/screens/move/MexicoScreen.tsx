import { type ReactNode, useState } from 'react';
import type { ScreenProps } from '../routes';
import { MexicoAmountStep } from './MexicoAmountStep';
import { type MexicoRecipient, MexicoRecipientStep } from './MexicoRecipientStep';
import { TransferGate } from './TransferGate';

export function MexicoScreen({ navigation }: ScreenProps<'Mexico'>): ReactNode {
  const [phone, setPhone] = useState('');
  const [recipient, setRecipient] = useState<MexicoRecipient>();
  return (
    <TransferGate>
      {recipient ? (
        <MexicoAmountStep
          recipient={recipient}
          onChangeRecipient={() => setRecipient(undefined)}
          onSent={(id) => navigation.replace('Receipt', { id })}
        />
      ) : (
        <MexicoRecipientStep phone={phone} onPhone={setPhone} onFound={setRecipient} />
      )}
    </TransferGate>
  );
}

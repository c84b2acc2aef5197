import type { ReactNode } from 'react';
import { useWording } from '../hooks/resources';
import { disclosureLines, type PaymentTerms } from '../text/disclosure';
import { Card } from './Card';
import { Divider, Lines } from './Lines';

/** What a bill or a transfer abroad costs and delivers, shown before it is paid. */
export function Disclosure({ quote }: { quote: PaymentTerms | undefined }): ReactNode {
  const { cost, delivery } = disclosureLines(quote, useWording());
  return (
    <Card>
      <Lines lines={cost} />
      <Divider />
      <Lines lines={delivery} />
    </Card>
  );
}

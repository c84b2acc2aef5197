import type { Card, ReplaceReason } from '@wallet/core/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Chips } from '../../components/Chips';
import { WriteSheet } from '../../components/ConfirmSheets';
import { Field } from '../../components/Field';
import { useConfig } from '../../hooks/resources';
import { useWrite } from '../../hooks/useWrite';

const REASONS: ReplaceReason[] = ['lost', 'stolen', 'damaged'];

export function ReplaceSheet({ card, onClose }: { card: Card; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { terms } = useConfig();
  const [reason, setReason] = useState<ReplaceReason>('lost');
  const replace = useWrite('POST /card/replace', onClose);
  return (
    <WriteSheet
      open
      onClose={onClose}
      title={t('card.replace.title')}
      write={replace}
      closeLabel={t('card.replace.keep')}
      confirm={{
        label: t('card.replace.confirm'),
        variant: 'danger',
        onPress: () => replace.run({ body: { reason, cardId: card.id } }),
      }}
    >
      <Field label={t('card.replace.what')}>
        <Chips
          label={t('card.replace.what')}
          choices={REASONS.map((value) => ({ value, label: t(`card.replace.reasons.${value}`) }))}
          value={reason}
          onChange={setReason}
          disabled={replace.busy}
        />
      </Field>
      <AppText>{t('card.replace.detail', { last4: card.last4 })}</AppText>
      <AppText variant="meta" tone="muted">
        {t('card.replace.stolenHint')} {terms && t('card.replace.limit', { limit: terms.newCardsIn30Days })}
      </AppText>
    </WriteSheet>
  );
}

import { REQUEST_LIFETIME_DAYS } from '@wallet/core/limits';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { WriteSheet } from '../../components/ConfirmSheets';
import { MorePages } from '../../components/MorePages';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TransferSummary } from '../../components/TransferSummary';
import { useLeaveQuestion } from '../../hooks/useLeaveQuestion';
import { usePages } from '../../hooks/usePages';
import { useWrite } from '../../hooks/useWrite';
import { RequestList } from '../requests/RequestList';
import { ContinueButton, PersonFields } from './PersonFields';
import { TransferGate } from './TransferGate';
import { usePersonForm } from './usePersonForm';

export function RequestScreen(): ReactNode {
  const { t } = useTranslation();
  const form = usePersonForm();
  const { review } = form;
  const { sheet } = useLeaveQuestion(form.edited);
  const history = usePages('GET /requests', {});
  const [sentTo, setSentTo] = useState<string>();
  const ask = useWrite('POST /requests', ({ toName }) => {
    setSentTo(toName);
    form.reset();
  });

  return (
    <TransferGate>
      <Screen
        refreshable
        footer={
          <>
            {sentTo !== undefined && form.typed.to === '' && (
              <Notice tone="positive" icon="check-circle" title={t('requests.sent', { name: sentTo })} />
            )}
            <ContinueButton form={form} />
          </>
        }
      >
        <PersonFields form={form} />
        <RequestList title={t('requests.history')} requests={history.items ?? []} />
        <MorePages pages={history} />
        {review && (
          <WriteSheet
            open
            onClose={form.closeReview}
            title={t('requests.askTitle', { name: review.maskedName })}
            subtitle={review.body.to}
            write={ask}
            confirm={{ label: t('requests.send'), onPress: () => ask.run({ body: review.body }) }}
          >
            <TransferSummary {...review.body} />
            <AppText variant="meta" tone="muted">
              {t('requests.askDetail', { days: REQUEST_LIFETIME_DAYS })}
            </AppText>
          </WriteSheet>
        )}
        {sheet}
      </Screen>
    </TransferGate>
  );
}

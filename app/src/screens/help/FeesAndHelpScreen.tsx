import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Lines } from '../../components/Lines';
import { MorePages } from '../../components/MorePages';
import { ErrorNotice, Notice } from '../../components/Notice';
import { QuestionSheet } from '../../components/QuestionSheet';
import { Screen } from '../../components/Screen';
import { useConfig, useUser } from '../../hooks/resources';
import { usePages } from '../../hooks/usePages';
import { useSubmit } from '../../hooks/useSubmit';
import { useWrite } from '../../hooks/useWrite';
import { useOnline } from '../../state/connectivity';
import { CaseRow } from './CaseRow';
import { FeesAndLimits } from './FeesAndLimits';

function CloseWallet({ asked }: { asked: boolean }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const request = useWrite('POST /cases', () => setAsking(false));
  if (asked) return <Notice tone="link" icon="clock" title={t('help.close.asked')} />;
  return (
    <>
      <Button
        variant="danger"
        label={t('help.close.action')}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <QuestionSheet
        open={asking}
        onClose={() => setAsking(false)}
        title={t('help.close.title')}
        detail={t('help.close.detail')}
        write={request}
        closeLabel={t('help.close.keep')}
        confirm={{
          label: t('help.close.confirm'),
          onPress: () => request.run({ body: { reason: 'closeWallet' } }),
        }}
      />
    </>
  );
}

export function FeesAndHelpScreen(): ReactNode {
  const { t } = useTranslation();
  const { operator, terms } = useConfig();
  const { walletStatus } = useUser();
  const pages = usePages('GET /cases', {});
  const cases = pages.items ?? [];
  const openLink = useSubmit((url: string) => Linking.openURL(url));
  const { privacyUrl } = operator;

  return (
    <Screen refreshable>
      <Card title={t('help.contact')}>
        <Lines lines={[{ label: operator.name, value: operator.contact, copyable: true }]} />
        <AppText variant="meta" tone="muted">
          {t('help.contactHint')}
        </AppText>
      </Card>
      {cases.length > 0 && (
        <Card list title={t('help.cases.title')}>
          {cases.map((each) => (
            <CaseRow key={each.id} {...each} />
          ))}
        </Card>
      )}
      <MorePages pages={pages} />
      {terms && <FeesAndLimits terms={terms} />}
      {privacyUrl !== undefined && (
        <Button variant="secondary" label={t('help.privacy')} onPress={() => openLink.run(privacyUrl)} />
      )}
      <ErrorNotice error={openLink.error} />
      {walletStatus !== 'closed' && (
        <CloseWallet
          asked={cases.some(({ reason, status }) => reason === 'closeWallet' && status === 'open')}
        />
      )}
    </Screen>
  );
}

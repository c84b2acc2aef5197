import { readEmail } from '@wallet/core/identifiers';
import { MAX_LENGTH } from '@wallet/core/limits';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { API_ADDRESS } from '../../api/address';
import { Button } from '../../components/Button';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useSubmit } from '../../hooks/useSubmit';
import { publicApi } from '../../state/connectivity';
import { useLanguage } from '../../state/language';
import { useSession } from '../../state/SessionProvider';
import { CodeStep } from './CodeStep';
import { WelcomeHeading } from './WelcomeHeading';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { state } = useSession();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState(false);
  const [sentTo, setSentTo] = useState<string>();
  const requestCode = (email: string): Promise<unknown> =>
    publicApi.call('POST /auth/request', { body: { email, language } });
  const send = useSubmit((email: string) => requestCode(email).then(() => setSentTo(email)));

  if (sentTo)
    return <CodeStep email={sentTo} requestCode={requestCode} onBack={() => setSentTo(undefined)} />;

  function submit(): void {
    const email = readEmail(typed);
    setProblem(!email);
    if (email) send.run(email);
  }

  return (
    <Screen
      footer={
        <Button label={t('welcome.sendCode')} busy={send.busy} disabled={!API_ADDRESS} onPress={submit} />
      }
    >
      <WelcomeHeading icon="globe" title={t('welcome.title')} detail={t('welcome.detail')} />
      {!API_ADDRESS && <Notice tone="negative" title={t('errors.noAddress')} />}
      {state.status === 'signedOut' && state.expired && (
        <Notice tone="link" icon="lock" title={t('errors.codes.UNAUTHORIZED')} />
      )}
      <TextField
        label={t('welcome.email')}
        hint={t('welcome.emailHint')}
        error={problem ? t('welcome.emailInvalid') : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        enterKeyHint="send"
        maxLength={MAX_LENGTH.email}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setProblem(false);
        }}
        onSubmitEditing={submit}
      />
      <ErrorNotice error={send.error} />
    </Screen>
  );
}

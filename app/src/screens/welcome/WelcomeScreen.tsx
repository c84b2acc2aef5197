import { readEmail } from '@wallet/core/identifiers';
import { MAX_LENGTH } from '@wallet/core/limits';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { API_ADDRESS } from '../../api/address';
import { Button } from '../../components/Button';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useBackStep } from '../../hooks/useBackStep';
import { useSubmit } from '../../hooks/useSubmit';
import { publicApi } from '../../state/connectivity';
import { useLanguage } from '../../state/language';
import { useSession } from '../../state/SessionProvider';
import { CodeStep, isOutOfCodes } from './CodeStep';
import { PrivacyLink } from './PrivacyLink';
import { useAwaitedCode } from './useAwaitedCode';
import { WelcomeHeading } from './WelcomeHeading';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { state } = useSession();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState(false);
  const { known, sentTo, setSentTo } = useAwaitedCode();
  const requestCode = (email: string): Promise<unknown> =>
    publicApi.call('POST /auth/request', { body: { email, language } }).then(() => setSentTo(email));
  const send = useSubmit((email: string) =>
    requestCode(email).catch((error: unknown) => {
      if (isOutOfCodes(error)) setSentTo(email);
      throw error;
    }),
  );
  function changeAddress(): void {
    send.clearError();
    setSentTo(undefined);
  }
  useBackStep(sentTo !== undefined, changeAddress);

  if (!known) return null;
  if (sentTo)
    return <CodeStep email={sentTo} requestCode={requestCode} refusal={send.error} onBack={changeAddress} />;

  function submit(): void {
    const email = readEmail(typed);
    setProblem(!email);
    // The server tidies it, after looking for an account under the very text.
    if (email) send.run(typed.trim().toLowerCase());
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
      <PrivacyLink />
    </Screen>
  );
}

import { SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_MINUTES } from '@wallet/core/limits';
import { tidyPasted } from '@wallet/core/pasted';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasCode } from '../../api/errors';
import { Button, TextLink } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { deviceName } from '../../device/deviceName';
import { useErrorText } from '../../hooks/useErrorText';
import { useSubmit } from '../../hooks/useSubmit';
import { publicApi } from '../../state/connectivity';
import { useSession } from '../../state/SessionProvider';
import { space } from '../../theme';
import { WelcomeHeading } from './WelcomeHeading';

const CODE_MASK = Array.from({ length: SIGN_IN_CODE_DIGITS }, () => /\d/);

/** The address has had all its codes for now. The last one still works. */
export const isOutOfCodes = (error: unknown): boolean =>
  hasCode(error, 'RATE_LIMITED') && error.details.field === 'email';

interface CodeStepProps {
  /** Why no code was sent on the way here. */
  refusal: unknown;
  email: string;
  requestCode: (email: string) => Promise<unknown>;
  onBack: () => void;
}

export function CodeStep({ email, refusal, requestCode, onBack }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { signIn } = useSession();
  const [code, setCode] = useState('');
  const [resent, setResent] = useState(false);
  const verify = useSubmit(() =>
    publicApi.call('POST /auth/verify', { body: { email, code, device: deviceName() } }).then(signIn),
  );
  const resend = useSubmit(async () => {
    verify.clearError();
    await requestCode(email);
    setCode('');
    setResent(true);
  });
  const outOfCodes = [resend.error, !resent && refusal].find(isOutOfCodes);
  const complete = code.length === SIGN_IN_CODE_DIGITS;

  return (
    <Screen
      footer={
        <Button label={t('welcome.signIn')} busy={verify.busy} disabled={!complete} onPress={verify.run} />
      }
    >
      <WelcomeHeading
        icon="mail"
        title={t('welcome.codeTitle')}
        detail={t('welcome.codeDetail', { email: tidyPasted(email, 'email'), digits: SIGN_IN_CODE_DIGITS })}
      />
      <TextField
        label={t('welcome.code')}
        hint={t(resent ? 'welcome.codeResent' : 'welcome.codeHint', { minutes: SIGN_IN_CODE_MINUTES })}
        error={errorText(verify.error ?? (outOfCodes ? undefined : resend.error))}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        mask={CODE_MASK}
        value={code}
        onChangeText={(text) => {
          setCode(text);
          verify.clearError();
          resend.clearError();
        }}
        onSubmitEditing={() => complete && verify.run()}
      />
      <View style={styles.links}>
        <TextLink label={t('welcome.resend')} disabled={resend.busy} onPress={resend.run} />
        <TextLink label={t('welcome.changeEmail')} onPress={onBack} />
      </View>
      {outOfCodes !== undefined && (
        <Notice tone="link" icon="mail" title={t('welcome.useLastCode')} detail={errorText(outOfCodes)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.gutter },
});

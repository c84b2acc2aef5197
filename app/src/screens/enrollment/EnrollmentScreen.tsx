import { MAX_LENGTH } from '@wallet/core/limits';
import { tidyPasted } from '@wallet/core/pasted';
import { type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCode } from '../../api/errors';
import { AppText } from '../../components/AppText';
import { Button, TextLink } from '../../components/Button';
import { DateField } from '../../components/DateField';
import { ErrorNotice, Notice } from '../../components/Notice';
import { PhoneField } from '../../components/PhoneField';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { EssentialsContext } from '../../hooks/resources';
import { useWrite } from '../../hooks/useWrite';
import { setUnsavedLanguage, useLanguage } from '../../state/language';
import { useSession, useWallet } from '../../state/SessionProvider';
import type { ScreenProps } from '../routes';
import { ResidenceFields } from './ResidenceFields';

const LIKELY_BIRTH = '1990-01-01';
const BLANK = {
  employerCode: '',
  employeeId: '',
  dob: '',
  residenceCountry: 'US',
  residenceState: '',
  phone: '',
};
const CHECKED = ['employerCode', 'employeeId', 'dob', 'residenceState', 'phone'] as const;
type Checked = (typeof CHECKED)[number];

export function EnrollmentScreen({ navigation }: ScreenProps<'Enrollment' | 'ChangeEmployer'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { signIn, signOut } = useSession();
  const { session } = useWallet();
  // A holder who changes employer keeps their phone and residence, which only the operator can change.
  const holder = use(EssentialsContext)?.user;
  const [form, setForm] = useState({
    ...BLANK,
    ...(holder && {
      residenceCountry: holder.residenceCountry,
      residenceState: holder.residenceState ?? '',
      phone: holder.phone,
    }),
  });
  const [submitted, setSubmitted] = useState(false);
  const { run, busy, error, clearError } = useWrite('POST /enroll', () => {
    if (session.enrolled) return navigation.goBack();
    setUnsavedLanguage(language);
    return signIn({ ...session, enrolled: true });
  });

  const inUs = form.residenceCountry === 'US';
  const missing = CHECKED.filter((name) => !tidyPasted(form[name]) && (inUs || name !== 'residenceState'));
  const refused = CHECKED.find((name) => hasCode(error, 'VALIDATION') && error.details.field === name);
  const problemWith = (name: Checked): string | undefined =>
    (submitted && missing.includes(name)) || refused === name ? t(`enrollment.problems.${name}`) : undefined;
  const edit =
    (name: keyof typeof BLANK) =>
    (value: string): void => {
      setForm((current) => ({ ...current, [name]: value }));
      clearError();
    };

  function submit(): void {
    setSubmitted(true);
    if (missing.length === 0)
      run({ body: { ...form, residenceState: inUs ? form.residenceState : undefined } });
  }

  return (
    <Screen
      footer={
        <>
          {hasCode(error, 'NOT_ELIGIBLE') ? (
            <Notice
              tone="negative"
              title={t('errors.codes.NOT_ELIGIBLE')}
              detail={t('enrollment.notEligibleHelp')}
              stressDetail
            />
          ) : refused || (submitted && missing.length > 0) ? (
            <AppText variant="meta" tone="negative" align="center">
              {t('errors.checkFields')}
            </AppText>
          ) : (
            <ErrorNotice error={error} />
          )}
          <Button
            label={t(session.enrolled ? 'enrollment.submitAgain' : 'enrollment.submit')}
            busy={busy}
            onPress={submit}
          />
        </>
      }
    >
      <AppText tone="muted">{t(holder ? 'enrollment.introAgain' : 'enrollment.intro')}</AppText>
      <TextField
        label={t('enrollment.employerCode')}
        hint={t('enrollment.employerCodeHint')}
        error={problemWith('employerCode')}
        autoCapitalize="characters"
        maxLength={MAX_LENGTH.employerCode}
        value={form.employerCode}
        onChangeText={edit('employerCode')}
      />
      <TextField
        label={t('enrollment.employeeId')}
        hint={t('enrollment.employeeIdHint')}
        error={problemWith('employeeId')}
        autoCapitalize="characters"
        maxLength={MAX_LENGTH.employeeId}
        value={form.employeeId}
        onChangeText={edit('employeeId')}
      />
      <DateField
        label={t('enrollment.dob')}
        error={problemWith('dob')}
        firstShown={LIKELY_BIRTH}
        value={form.dob}
        onChange={edit('dob')}
      />
      {!holder && (
        <>
          <ResidenceFields
            country={form.residenceCountry}
            state={form.residenceState}
            stateError={problemWith('residenceState')}
            onCountry={edit('residenceCountry')}
            onState={edit('residenceState')}
          />
          <PhoneField
            label={t('enrollment.phone')}
            hint={t('enrollment.phoneHint')}
            error={problemWith('phone')}
            autoComplete="tel"
            country={form.residenceCountry}
            value={form.phone}
            onChangeText={edit('phone')}
          />
          <TextLink label={t('common.signOut')} onPress={() => void signOut()} />
        </>
      )}
    </Screen>
  );
}

import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/Field';
import { Toggle } from '../../components/Toggle';
import { screenLock } from '../../device/screenLock';
import { useContacts } from '../../hooks/useContacts';
import { useSubmit } from '../../hooks/useSubmit';
import { useAppLock } from '../../state/AppLock';

const CONTACTS_HINTS = {
  granted: 'profile.contactsHint',
  askable: 'profile.contactsHint',
  blocked: 'profile.contactsBlocked',
  unavailable: 'profile.phoneOnly',
} as const;

/** The settings that stay on this phone, and so work offline. */
export function PhoneSettings(): ReactNode {
  const { t } = useTranslation();
  const { access = 'askable', switchedOff, setEnabled } = useContacts();
  const lock = useAppLock();
  const lockOn = lock.phase !== 'off';
  const noScreenLock = useQuery({ queryKey: ['screenLock'], queryFn: screenLock.isSet }).data === false;
  const setContacts = useSubmit(setEnabled);
  const setLock = useSubmit(lock.setEnabled);

  return (
    <Card list title={t('profile.thisPhone')}>
      <Toggle
        listed="next"
        icon="users"
        label={t('profile.contacts')}
        hint={t(CONTACTS_HINTS[access])}
        value={access === 'granted' && !switchedOff}
        disabled={access === 'unavailable'}
        onChange={setContacts.run}
      />
      <Toggle
        listed="next"
        icon="lock"
        label={t('profile.lock.label')}
        hint={t(noScreenLock ? 'profile.lock.needsPasscode' : 'profile.lock.hint')}
        value={lockOn}
        disabled={noScreenLock && !lockOn}
        onChange={setLock.run}
      />
      <FieldError message={(setContacts.error ?? setLock.error) ? t('profile.notSaved') : undefined} />
    </Card>
  );
}

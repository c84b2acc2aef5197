import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { addressBook } from '../device/contacts';
import type { ContactsAccess } from '../device/contactsAccess';

/** An app cannot give a permission back, so switching contacts off is a setting of our own. */
const SWITCHED_OFF_KEY = 'wallet.contactsOff';

interface Contacts {
  /** Undefined until the phone has answered. */
  access?: ContactsAccess;
  switchedOff?: boolean;
  /** Asks for the permission if it is still needed, and says whether it is granted. */
  ask: () => Promise<boolean>;
  setEnabled: (enabled: boolean) => Promise<void>;
}

/** The permission and the Profile switch. As a query it is read again on return from the phone's settings. */
export function useContacts(): Contacts {
  const { data, refetch } = useQuery({
    queryKey: ['contacts'],
    queryFn: async () => ({
      access: await addressBook.access(),
      switchedOff: (await AsyncStorage.getItem(SWITCHED_OFF_KEY)) !== null,
    }),
  });

  async function ask(): Promise<boolean> {
    const access = await addressBook.askForAccess();
    await refetch();
    return access === 'granted';
  }

  async function setEnabled(enabled: boolean): Promise<void> {
    await (enabled
      ? AsyncStorage.removeItem(SWITCHED_OFF_KEY)
      : AsyncStorage.setItem(SWITCHED_OFF_KEY, 'off'));
    if (enabled) await (data?.access === 'blocked' ? Linking.openSettings() : addressBook.askForAccess());
    await refetch();
  }

  return { ...data, ask, setEnabled };
}

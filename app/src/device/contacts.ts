import { getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import { presentContactPickerAsync } from 'expo-contacts/legacy';
import type { ContactsAccess, PickedContact } from './contactsAccess';

function accessOf({ granted, canAskAgain }: { granted: boolean; canAskAgain: boolean }): ContactsAccess {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

export const addressBook = {
  access: async (): Promise<ContactsAccess> => accessOf(await getPermissionsAsync()),
  askForAccess: async (): Promise<ContactsAccess> => accessOf(await requestPermissionsAsync()),

  /**
   * Opens the phone's own picker. Undefined if it is closed. `Contact.presentPicker` gives only an id, which iOS will
   * not read under limited access; this older call gives what was picked.
   */
  async pick(): Promise<PickedContact | undefined> {
    const contact = await presentContactPickerAsync();
    if (!contact) return undefined;
    const { phoneNumbers = [], emails = [] } = contact;
    return {
      phones: phoneNumbers.flatMap(({ number }) => number || []),
      emails: emails.flatMap(({ email }) => email || []),
    };
  },
};

import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import type { ContactsAccess, PickedContact } from './contactsAccess';

function accessOf({ granted, canAskAgain }: { granted: boolean; canAskAgain: boolean }): ContactsAccess {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

export const addressBook = {
  access: async (): Promise<ContactsAccess> => accessOf(await getPermissionsAsync()),
  askForAccess: async (): Promise<ContactsAccess> => accessOf(await requestPermissionsAsync()),

  /** Opens the phone's own picker and reads that one contact. Undefined if it is closed. */
  async pick(): Promise<PickedContact | undefined> {
    const contact = await Contact.presentPicker();
    if (!contact) return undefined;
    const [phones, emails] = await Promise.all([contact.getPhones(), contact.getEmails()]);
    return {
      phones: phones.flatMap(({ number }) => number || []),
      emails: emails.flatMap(({ address }) => address || []),
    };
  },
};

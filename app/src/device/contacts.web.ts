import type { ContactsAccess, PickedContact } from './contactsAccess';

/** A browser has no address book. */
export const addressBook = {
  access: async (): Promise<ContactsAccess> => 'unavailable',
  askForAccess: async (): Promise<ContactsAccess> => 'unavailable',
  pick: async (): Promise<PickedContact | undefined> => undefined,
};

/** `blocked`: only the phone's settings can grant it now. `unavailable`: there is no address book here. */
export type ContactsAccess = 'granted' | 'askable' | 'blocked' | 'unavailable';

export interface PickedContact {
  phones: string[];
  emails: string[];
}

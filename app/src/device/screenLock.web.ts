/** A browser cannot ask for the phone's screen lock. */
export const screenLock = {
  isSet: async (): Promise<boolean> => false,
  confirmOwner: async (): Promise<boolean> => false,
};

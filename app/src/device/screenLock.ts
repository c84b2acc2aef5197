import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export const screenLock = {
  /** Whether the phone has a passcode, a fingerprint or a face to ask for. */
  isSet: async (): Promise<boolean> => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  confirmOwner: async (promptMessage: string, cancelLabel: string): Promise<boolean> =>
    (await authenticateAsync({ promptMessage, cancelLabel })).success,
};

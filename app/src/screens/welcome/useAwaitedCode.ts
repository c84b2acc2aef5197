import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { AWAITED_CODE_KEY } from '../../state/savedSession';

/** No code lasts longer. */
const KEPT_FOR_MS = 3_600_000;

interface AwaitedCode {
  /** False until the phone's storage has been read. */
  known: boolean;
  sentTo?: string;
  setSentTo: (email: string | undefined) => void;
}

async function savedAddress(): Promise<string | undefined> {
  const saved = await AsyncStorage.getItem(AWAITED_CODE_KEY);
  if (!saved) return undefined;
  const { email, sentAt } = JSON.parse(saved) as { email: string; sentAt: number };
  return Date.now() - sentAt < KEPT_FOR_MS ? email : undefined;
}

/** The address that a code was sent to. It outlasts a restart, as the phone may end the app while its user reads the mail. */
export function useAwaitedCode(): AwaitedCode {
  const [state, setState] = useState<Omit<AwaitedCode, 'setSentTo'>>({ known: false });
  useEffect(() => {
    void savedAddress()
      .catch(() => undefined)
      .then((sentTo) => setState({ known: true, sentTo }));
  }, []);

  function setSentTo(email: string | undefined): void {
    setState({ known: true, sentTo: email });
    (email
      ? AsyncStorage.setItem(AWAITED_CODE_KEY, JSON.stringify({ email, sentAt: Date.now() }))
      : AsyncStorage.removeItem(AWAITED_CODE_KEY)
    ).catch(() => undefined);
  }
  return { ...state, setSentTo };
}

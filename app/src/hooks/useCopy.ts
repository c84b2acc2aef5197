import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '../device/announce';

const SHOWN_FOR_MS = 2_000;

/** Copies text. `result` says for a moment whether that worked. */
export function useCopy(): { copy: (text: string) => Promise<void>; result: string | undefined } {
  const { t } = useTranslation();
  const [result, setResult] = useState<string>();

  useEffect(() => {
    if (!result) return undefined;
    announce(result);
    const timer = setTimeout(() => setResult(undefined), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [result]);

  async function copy(text: string): Promise<void> {
    const copied = await setStringAsync(text).catch(() => false);
    setResult(t(copied ? 'common.copied' : 'common.copyFailed'));
  }

  return { copy, result };
}

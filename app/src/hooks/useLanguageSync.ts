import type { User } from '@wallet/core/contract';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useOnline } from '../state/connectivity';
import { useLanguage } from '../state/language';
import { useWrite } from './useWrite';

/** E-mails use the server's copy of the language, so it follows the app's. */
export function useLanguageSync(user: User | undefined): void {
  const language = useLanguage();
  const online = useOnline();
  const { run, busy } = useWrite('PATCH /me');
  const tried = useRef<string>(undefined);
  const wanted = online && user && user.language !== language ? language : undefined;
  const save = useEffectEvent(run);

  useEffect(() => {
    if (busy || tried.current === wanted) return;
    tried.current = wanted;
    if (wanted) save({ body: { language: wanted } });
  }, [wanted, busy]);
}

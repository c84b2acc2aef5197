import type { User } from '@wallet/core/contract';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useOnline } from '../state/connectivity';
import { followAccountLanguage, setUnsavedLanguage, useUnsavedLanguage } from '../state/language';
import { useWrite } from './useWrite';

/** The account's language decides its mail, so only a choice by the user changes it, never a phone's setting. */
export function useLanguageSync(user: User | undefined): void {
  const unsaved = useUnsavedLanguage();
  const online = useOnline();
  const { run, busy } = useWrite('PATCH /me');
  const tried = useRef<string>(undefined);
  const saved = user?.language;
  const wanted = online && saved && saved !== unsaved ? unsaved : undefined;
  const save = useEffectEvent(run);

  useEffect(() => {
    if (!saved || busy) return;
    if (unsaved === saved) setUnsavedLanguage(undefined);
    else if (!unsaved) followAccountLanguage(saved);
  }, [saved, unsaved, busy]);

  useEffect(() => {
    if (busy || tried.current === wanted) return;
    tried.current = wanted;
    if (wanted) save({ body: { language: wanted } });
  }, [wanted, busy]);
}

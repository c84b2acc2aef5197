import { type ComponentType, type ReactNode, useEffect, useEffectEvent } from 'react';
import { Screen } from '../components/Screen';
import { Unloaded } from '../components/Unloaded';
import { useAccounts } from '../hooks/resources';
import { useSubmit } from '../hooks/useSubmit';
import { useOnline } from '../state/connectivity';
import { fetchSpanish } from '../state/language';
import type * as LaterScreens from './laterScreens';
import { screenSource } from './screenSource';

type Name = keyof typeof LaterScreens;

const standIns = new Map<Name, ComponentType<object>>();

/** Fetches the other screens and Spanish once Home has its balances, so that they open at once, and offline too. */
export function FetchLaterScreens(): ReactNode {
  const wanted = useAccounts().data !== undefined;
  const online = useOnline();
  useEffect(() => {
    if (!wanted || !online) return;
    // From the browser's cache they come at once, and would run before Home's first frame.
    const frame = requestAnimationFrame(() => void Promise.allSettled([screenSource.load(), fetchSpanish()]));
    return () => cancelAnimationFrame(frame);
  }, [wanted, online]);
  return null;
}

function OnceLoaded({ name, props }: { name: Name; props: object }): ReactNode {
  const online = useOnline();
  const loading = useSubmit(screenSource.load);
  const load = useEffectEvent(loading.run);
  useEffect(() => {
    if (!screenSource.screens) load();
  }, [online]);
  const Loaded = screenSource.screens?.[name] as ComponentType<object> | undefined;
  if (Loaded) return <Loaded {...props} />;
  return (
    <Screen>
      <Unloaded error={loading.error} onRetry={() => loading.run()} />
    </Screen>
  );
}

/** The component to register for a screen of the second script. Unlike `lazy`, it can try a failed fetch again. */
export function laterScreen(name: Name): ComponentType<object> {
  const standIn = standIns.get(name) ?? ((props: object) => <OnceLoaded name={name} props={props} />);
  standIns.set(name, standIn);
  return standIn;
}

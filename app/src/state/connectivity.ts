import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { createApiClient } from '../api/client';
import { ApiError } from '../api/errors';
import { onForeground } from '../device/foreground';

const PROBE_EVERY_MS = 3_000;

let probe: Promise<void> | undefined;
/** Counts the times the app went offline. A reply to a request from before the last proves nothing. */
let outages = 0;

function goOffline(): void {
  outages += 1;
  onlineManager.setOnline(false);
}

/** "Online" means that our server answers. One failed request is only a reason to ask it. */
export function probeServer(): void {
  const outagesAtStart = outages;
  probe ??= createApiClient()
    .call('GET /config', {})
    .then(
      () => true,
      (error: unknown) => error instanceof ApiError,
    )
    .then((answered) => {
      probe = undefined;
      if (!answered) goOffline();
      else if (outages === outagesAtStart) onlineManager.setOnline(true);
    });
}

export function watchRequest(): (answered: boolean) => void {
  const outagesAtStart = outages;
  return (answered) => {
    if (!answered) probeServer();
    else if (outages === outagesAtStart) onlineManager.setOnline(true);
  };
}

/** For calls that need no session. */
export const publicApi = createApiClient({ watchRequest });

/** Follows the network until the returned function is called. */
export function watchConnectivity(): () => void {
  const probeIfOffline = (): void => {
    if (!onlineManager.isOnline()) probeServer();
  };
  // NetInfo's own reachability check would call an outside host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) goOffline();
    else probeIfOffline();
  });
  const stopForeground = onForeground(probeIfOffline);
  const timer = setInterval(probeIfOffline, PROBE_EVERY_MS);
  return () => {
    stopNetInfo();
    stopForeground();
    clearInterval(timer);
  };
}

const subscribe = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}

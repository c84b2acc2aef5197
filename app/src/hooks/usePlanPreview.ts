import { skipToken, useQuery } from '@tanstack/react-query';
import type { NewPlan, PlanPreview } from '@wallet/core/contract';
import { useEffect, useState } from 'react';
import { useOnline } from '../state/connectivity';
import { useWallet } from '../state/SessionProvider';

const TYPING_PAUSE_MS = 250;

interface PlanPreviewState {
  /** Only ever for the present terms. */
  preview: PlanPreview | undefined;
  error: unknown;
  retry: () => unknown;
}

/** What a plan would do on these terms, asked once typing pauses. `planId` names the plan that they would change. */
export function usePlanPreview(body: NewPlan | undefined, planId?: string): PlanPreviewState {
  const { api } = useWallet();
  const online = useOnline();
  const terms = JSON.stringify(body);
  const [restedOn, setRestedOn] = useState(terms);
  useEffect(() => {
    const timer = setTimeout(() => setRestedOn(terms), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [terms]);

  const { data, error, refetch } = useQuery({
    queryKey: ['POST /plans/preview', planId, terms],
    queryFn: body
      ? ({ signal }) => api.call('POST /plans/preview', { query: { planId }, body }, signal)
      : skipToken,
    enabled: online && restedOn === terms,
    gcTime: 0,
  });
  return { preview: online && !error ? data : undefined, error, retry: refetch };
}

import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorNotice } from '../../components/Notice';
import { SkeletonRows } from '../../components/Skeleton';

/** Stands in for a list until it has been read. */
export function Unloaded({ read }: { read: UseQueryResult }): ReactNode {
  if (read.data) return null;
  return read.error ? <ErrorNotice error={read.error} onRetry={read.refetch} /> : <SkeletonRows />;
}

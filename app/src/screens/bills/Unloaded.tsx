import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/Notice';
import { SkeletonRows } from '../../components/Skeleton';

/** Stands in for a form until what it needs has been read. */
export function Unloaded({ read }: { read: UseQueryResult }): ReactNode {
  if (read.error) return <ErrorNotice error={read.error} onRetry={read.refetch} />;
  return (
    <Card list>
      <SkeletonRows />
    </Card>
  );
}

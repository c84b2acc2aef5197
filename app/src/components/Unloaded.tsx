import type { ReactNode } from 'react';
import { Card } from './Card';
import { ErrorNotice } from './Notice';
import { SkeletonRows } from './Skeleton';

/** Stands in for a card until it has been read, or says why it could not be. */
export function Unloaded({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  if (error) return <ErrorNotice error={error} onRetry={onRetry} />;
  return (
    <Card list>
      <SkeletonRows />
    </Card>
  );
}

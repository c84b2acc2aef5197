import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pages } from '../hooks/usePages';
import { useOnline } from '../state/connectivity';
import { Button } from './Button';
import { ErrorNotice } from './Notice';

/** The foot of a paged list: the next page, or why reading failed. */
export function MorePages({ pages }: { pages: Pages<unknown> }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  if (online && pages.error) return <ErrorNotice error={pages.error} onRetry={pages.refetch} />;
  if (!pages.hasMore) return null;
  return (
    <Button
      variant="secondary"
      label={t('activity.older')}
      busy={pages.loadingMore}
      disabled={!online}
      onPress={pages.loadMore}
    />
  );
}

import { type Feed, FEED_ERROR_LABELS, getFeedStatus } from '@elsesaid/domain';
import { formatCount } from '../../format/formatCount';
import { formatAge } from '../../format/formatTime';

export function describeFeedHealth(feed: Feed): string {
  const { lastError, lastSuccessAt, newestItemAt, consecutiveErrorCount } = feed.health;
  const lastSuccess = lastSuccessAt === null ? 'never read' : `last read ${formatAge(lastSuccessAt)}`;
  if (getFeedStatus(feed) === 'failing' && lastError) {
    return `${FEED_ERROR_LABELS[lastError.code]} · ${formatCount(consecutiveErrorCount, 'failure')} · ${lastSuccess}`;
  }
  if (lastSuccessAt === null) return 'Not read yet';
  return `${newestItemAt === null ? 'No dated item' : `Newest item ${formatAge(newestItemAt)}`} · ${lastSuccess}`;
}

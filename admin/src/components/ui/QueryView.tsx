import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOff, RefreshCw, SearchX } from 'lucide-react';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../errors/ApiError';
import { describeError } from '../../errors/describeError';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyPanel } from './EmptyPanel';
import { Notice } from './Notice';

const SKELETON_WIDTHS = ['w-2/3', 'w-1/2', 'w-3/5', 'w-2/5'];

function Skeleton() {
  return (
    <div role="status" aria-label="Loading">
      <Card isFlush>
        {SKELETON_WIDTHS.map((width) => (
          <div key={width} className="space-y-2.5 px-6 py-5 motion-safe:animate-pulse">
            <div className={`h-4 rounded bg-line ${width}`} />
            <div className="h-3 w-1/4 rounded bg-subtle" />
          </div>
        ))}
      </Card>
    </div>
  );
}

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows the loading and error states of `query`. Loaded data stays on screen when a refetch fails. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const { data, error, isFetching, refetch } = query;
  const isMissing = hasErrorCode(error, 'not-found') || hasErrorCode(error, 'invalid-argument');
  const message = isMissing ? 'It may have been deleted, or the link is incomplete.' : describeError(error);
  if (data !== undefined) {
    return (
      <>
        {error && <Notice tone="warning">This may be out of date. {message}</Notice>}
        {children(data)}
      </>
    );
  }
  if (!error) return <Skeleton />;

  const retryButton = (
    <Button icon={RefreshCw} isBusy={isFetching} onClick={() => refetch()}>
      Try again
    </Button>
  );
  return (
    <div role="alert">
      <Card isFlush>
        {isMissing ? (
          <EmptyPanel icon={SearchX} title="Not found" message={message} />
        ) : (
          <EmptyPanel icon={CloudOff} title="Couldn’t load this" message={message} action={retryButton} />
        )}
      </Card>
    </div>
  );
}

import type { StoryDetail } from '@elsesaid/domain';
import { Split } from 'lucide-react';
import { formatCount } from '../../format/formatCount';
import { useMoveArticleOut } from '../../hooks/useStories';
import { Age } from '../ui/Age';
import { Card } from '../ui/Card';
import { ConfirmButton } from '../ui/DialogButtons';
import { ExternalLink } from '../ui/Links';

export function ArticlesCard({ storyId, articles }: { storyId: string; articles: StoryDetail['articles'] }) {
  const moveArticleOut = useMoveArticleOut(storyId);
  return (
    <Card isFlush title={formatCount(articles.length, 'article')}>
      {articles.map(({ id, outlet, title, url, publishedAt }) => (
        <div key={id} className="flex items-center gap-4 px-6 py-3">
          <div className="min-w-0 flex-1">
            <ExternalLink url={url}>{title}</ExternalLink>
            <p className="text-[13px] text-secondary">
              {outlet} · <Age time={publishedAt} />
            </p>
          </div>
          <ConfirmButton
            isSmall
            variant="quiet"
            icon={Split}
            disabled={articles.length === 1}
            confirmation={{
              title: 'Move this article out?',
              excerpt: `${outlet}: ${title}`,
              message: 'It leaves this story for good, and the analysis runs again without it.',
              confirmLabel: 'Move article out',
              onConfirm: () => moveArticleOut.mutateAsync(id),
            }}
          >
            Move out
          </ConfirmButton>
        </div>
      ))}
      {articles.length === 0 && <p className="px-6 py-4 text-secondary">This story’s articles are no longer stored.</p>}
    </Card>
  );
}

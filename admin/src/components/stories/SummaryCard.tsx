import { type Analysis, MIN_ANALYSIS_SOURCE_COUNT, type Story } from '@elsesaid/domain';
import { formatCount } from '../../format/formatCount';
import { formatAge } from '../../format/formatTime';
import { Card } from '../ui/Card';
import { ExternalLink } from '../ui/Links';
import { Notice } from '../ui/Notice';
import { RetryButton } from './RetryButton';

interface SummaryCardProps {
  story: Story;
  analysis: Analysis | null;
  isAnalysisDue: boolean;
}

const joinSentences = (sentences: { text: string }[]) => sentences.map(({ text }) => text).join(' ');

export function SummaryCard({ story, analysis, isAnalysisDue }: SummaryCardProps) {
  if (!analysis && story.sourceCount < MIN_ANALYSIS_SOURCE_COUNT) {
    return <Notice tone="info">Analysis starts at {MIN_ANALYSIS_SOURCE_COUNT} sources.</Notice>;
  }
  const retryButton = <RetryButton storyId={story.id} isAnalysisDue={isAnalysisDue} />;
  if (!analysis) {
    return (
      <Card title="Summary" actions={retryButton}>
        <p className="text-secondary">The first analysis hasn’t finished yet.</p>
      </Card>
    );
  }

  const { summary, fullStory, figures, sourceCount, generatedAt } = analysis;
  return (
    <Card
      title="Summary"
      description={`Analysed ${formatAge(generatedAt)} from ${formatCount(sourceCount, 'source')}`}
      actions={retryButton}
    >
      <p className="leading-relaxed">{joinSentences(summary)}</p>
      {figures.map(({ quantity, values }) => (
        <p key={quantity} className="flex flex-wrap gap-x-4 gap-y-1 rounded-lg bg-page px-4 py-3">
          <span className="text-secondary">Figures differ: {quantity}</span>
          {values.map(({ text, passages }) => (
            <ExternalLink key={text} url={passages[0]?.articleUrl ?? ''}>
              {text}
            </ExternalLink>
          ))}
        </p>
      ))}
      {fullStory.length > 0 && (
        <details>
          <summary className="w-fit cursor-pointer font-medium text-primary-strong">Full story</summary>
          {fullStory.map(joinSentences).map((paragraph) => (
            <p key={paragraph} className="mt-3 leading-relaxed">
              {paragraph}
            </p>
          ))}
        </details>
      )}
    </Card>
  );
}

import { useStory } from '../../hooks/useStories';
import { QueryView } from '../ui/QueryView';
import { ArticlesCard } from './ArticlesCard';
import { FlagCard } from './FlagCard';
import { FramesCard } from './FramesCard';
import { MissingFactsCard } from './MissingFactsCard';
import { ReportsCard } from './ReportsCard';
import { StoryHeader } from './StoryHeader';
import { SummaryCard } from './SummaryCard';

/** Everything that an editor can see of one story, and do to it. */
export function StoryWorkspace({ storyId }: { storyId: string }) {
  return (
    <div className="min-w-0 flex-1 space-y-4">
      <QueryView query={useStory(storyId)}>
        {({ story, articles, analysis, flag, isAnalysisDue }) => (
          <div key={story.id} className="space-y-4">
            <StoryHeader story={story} />
            <ReportsCard storyId={story.id} />
            {flag ? (
              <FlagCard storyId={story.id} flag={flag} isAnalysisDue={isAnalysisDue} />
            ) : (
              <SummaryCard story={story} analysis={analysis} isAnalysisDue={isAnalysisDue} />
            )}
            {analysis && <MissingFactsCard analysis={analysis} />}
            {analysis && <FramesCard analysis={analysis} />}
            <ArticlesCard storyId={story.id} articles={articles} />
          </div>
        )}
      </QueryView>
    </div>
  );
}

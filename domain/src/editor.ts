import type { Analysis } from './analysis';
import type { Article } from './article';
import type { Feed } from './feed';
import type { JobRun } from './jobRun';
import type { ProblemReport } from './problemReport';
import type { Story } from './story';

export * from './editorInput';

export interface Editor {
  id: string;
  email: string;
}

/** Why an analyser's output was rejected. */
export interface AnalysisFlag {
  reason: string;
  rejectedOutput: string;
  flaggedAt: number;
}

/** A story that is flagged, has open reports, or both. */
export interface ReviewItem {
  story: Story;
  isAnalysisDue: boolean;
  /** Newest first. */
  reports: ProblemReport[];
}

export interface ReviewQueue {
  /** The widest-covered first. */
  items: ReviewItem[];
  /** True when more items follow once these are cleared. */
  isTruncated: boolean;
}

export interface StoryDetail {
  story: Story;
  /** Earliest first. */
  articles: Pick<Article, 'id' | 'outlet' | 'title' | 'url' | 'publishedAt'>[];
  /** As readers see it, with the corrections applied. */
  analysis: Analysis | null;
  flag: AnalysisFlag | null;
  isAnalysisDue: boolean;
}

export interface HourlyCount {
  startsAt: number;
  count: number;
}

export interface Overview {
  /** Oldest first. */
  articlesPerHour: HourlyCount[];
  storiesPerHour: HourlyCount[];
  flaggedStoryCount: number;
  openReportCount: number;
  pendingArticleCount: number;
  dueAnalysisCount: number;
  failingFeedCount: number;
  /** The longest-failing few. */
  failingFeeds: (Feed & { outletName: string })[];
  jobRuns: JobRun[];
}

export type AuditAction =
  | 'editor.grant'
  | 'editor.revoke'
  | 'story.correct'
  | 'story.hide'
  | 'story.restore'
  | 'story.merge'
  | 'story.moveArticleOut'
  | 'story.retryAnalysis'
  | 'story.withdrawFact'
  | 'story.withdrawQuote'
  | 'story.correctFraming'
  | 'story.resolveReports'
  | 'campaign.create'
  | 'campaign.update'
  | 'campaign.publish'
  | 'campaign.close'
  | 'campaign.delete'
  | 'campaign.publishResponse'
  | 'campaign.withdrawResponse'
  | 'outlet.create'
  | 'outlet.update'
  | 'feed.create'
  | 'feed.update'
  | 'topic.create'
  | 'topic.update';

/** `auditLog/{entryId}` */
export interface AuditEntry {
  id: string;
  createdAt: number;
  /** Null for an operator command. */
  editor: Editor | null;
  action: AuditAction;
  /** The story, campaign or other thing that `action` names; `id` is null for one that had no id yet. */
  subject: { id: string | null; label: string };
  details: string[];
  /** False when the server failed during the change, which may or may not have taken effect. */
  isConfirmed: boolean;
}

export interface AuditPage {
  /** Newest first. */
  entries: AuditEntry[];
  nextCursor: string | null;
}

import { type Category, STORY_SPAN_MS } from '@elsesaid/domain';
import { RefusalError } from '../../errors';
import { computeJointSpanMs, MAX_STORY_ARTICLE_COUNT } from '../../pipeline/clustering/cluster';
import { getPublicationPeriod, mergeStoryRecords, summarizeArticles } from '../../pipeline/clustering/storyRecord';
import { getAnalysisRecords, getStoryStatus } from '../analysis/analysisRecord';
import { getArticles } from '../collections';
import type { StoryServices } from './commitStoryChanges';
import { readDocuments } from './readDocuments';
import { readEditableStory, runStoryEdit } from './runStoryEdit';

/** Sets the headline, the category or both; a value that equals the current one stays automatic. */
export function correctStory(
  services: StoryServices,
  storyId: string,
  { headline, category }: { headline?: string; category?: Category },
): Promise<void> {
  return runStoryEdit(services, async () => {
    const { story, record } = await readEditableStory(services, storyId);
    const isNewHeadline = headline !== undefined && headline !== story.headline;
    const isNewCategory = category !== undefined && category !== story.category;
    if (!isNewHeadline && !isNewCategory) return [];
    const editedHeadline = isNewHeadline ? headline : record.editedHeadline;
    const editedCategory = isNewCategory ? category : record.editedCategory;
    const editorFields = { correctedAt: services.getCurrentTime() };
    return [{ record: { ...record, editedHeadline, editedCategory }, editorFields }];
  });
}

/** A hidden story still takes in its event's new articles, so that the event does not return as another story. */
export function hideStory(services: StoryServices, storyId: string): Promise<void> {
  return runStoryEdit(services, async () => {
    const { record } = await readEditableStory(services, storyId);
    if (record.isHidden) return [];
    return [{ record: { ...record, isHidden: true }, editorFields: { status: 'hidden' } }];
  });
}

export function restoreStory(services: StoryServices, storyId: string): Promise<void> {
  return runStoryEdit(services, async () => {
    const { record } = await readEditableStory(services, storyId);
    if (!record.isHidden) return [];
    const status = getStoryStatus((await getAnalysisRecords(services.firestore).doc(storyId).get()).data());
    return [{ record: { ...record, isHidden: false }, editorFields: { status } }];
  });
}

/** Moves every article of `sourceId` to `targetId`, which `sourceId` then resolves to. */
export function mergeStories(services: StoryServices, sourceId: string, targetId: string): Promise<void> {
  return runStoryEdit(services, async () => {
    const { record: sourceRecord } = await readEditableStory(services, sourceId);
    const { record: targetRecord } = await readEditableStory(services, targetId);
    if (sourceId === targetId) throw new RefusalError('invalid-argument', 'Choose two different stories.');
    if (sourceRecord.isHidden || targetRecord.isHidden) {
      throw new RefusalError('failed-precondition', 'Restore the hidden story before you merge.');
    }
    if (computeJointSpanMs(getPublicationPeriod(sourceRecord), getPublicationPeriod(targetRecord)) > STORY_SPAN_MS) {
      throw new RefusalError('failed-precondition', 'Together these stories span more than 48 hours.');
    }
    const { source, target } = mergeStoryRecords(targetRecord, sourceRecord);
    if (target.articleIds.length > MAX_STORY_ARTICLE_COUNT) {
      throw new RefusalError('failed-precondition', 'Together these stories have too many articles.');
    }
    return [
      { record: source, editorFields: {} },
      { record: target, editorFields: {} },
    ];
  });
}

/** The article gets a story id of its own that is not in the index, so clustering never places it again. */
export function moveArticleOut(services: StoryServices, storyId: string, articleId: string): Promise<void> {
  return runStoryEdit(services, async (batch) => {
    const { record } = await readEditableStory(services, storyId);
    if (!record.articleIds.includes(articleId))
      throw new RefusalError('not-found', 'This article is no longer in the story.');

    const articles = getArticles(services.firestore);
    const remainingArticles = await readDocuments(
      articles,
      record.articleIds.filter((id) => id !== articleId),
    );
    if (remainingArticles.length === 0) {
      throw new RefusalError('failed-precondition', 'This is the last article. Hide the story instead.');
    }
    batch.update(articles.doc(articleId), { storyId: `${articleId}-detached` });
    return [
      {
        record: { ...record, ...summarizeArticles(remainingArticles) },
        editorFields: { correctedAt: services.getCurrentTime() },
      },
    ];
  });
}

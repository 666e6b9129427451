import { HOUR_MS, type ProblemReport, type ProblemReportInput } from '@elsesaid/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { RefusalError } from '../../errors';
import type { ServerServices } from '../../serverServices';
import { getUsers } from '../collections';
import { getCollection } from '../getCollection';
import { consumeRateLimit, type RateLimit } from '../rateLimits/consumeRateLimit';
import { resolveStory } from '../stories/resolveStory';

export const REPORTS_PER_USER: RateLimit = { name: 'reportsPerUser', maxCount: 5, windowMs: HOUR_MS };

export const getReports = (firestore: Firestore) => getCollection<ProblemReport>(firestore, 'reports');

export async function reportProblem(
  services: Pick<ServerServices, 'firestore' | 'settings' | 'getCurrentTime'>,
  userId: string,
  input: ProblemReportInput,
): Promise<void> {
  const { firestore, getCurrentTime } = services;
  const [user, story] = await Promise.all([
    getUsers(firestore).doc(userId).get(),
    resolveStory(services, input.storyId),
  ]);
  if (!user.exists) throw new RefusalError('unauthenticated', 'The account no longer exists');
  if (!story) throw new RefusalError('not-found', `Unknown story: storyId=${input.storyId}`);
  await consumeRateLimit(services, REPORTS_PER_USER, userId);

  const reference = getReports(firestore).doc();
  await reference.create({
    ...input,
    id: reference.id,
    storyId: story.id,
    sourceCount: story.sourceCount,
    createdAt: getCurrentTime(),
    isResolved: false,
  });
}

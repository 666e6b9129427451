import { useQuery } from '@tanstack/react-query';
import { useActivityStore } from '../store/activityStore';
import { type ActivityEntry, mergeActivity } from '../store/mergeActivity';
import { useUserId } from '../store/sessionStore';
import { getActivitiesQuery } from './campaignQueries';

export function useActivityEntry(campaignId: string): ActivityEntry | null {
  const { data: activity } = useQuery({
    ...getActivitiesQuery(useUserId()),
    select: (activities) => activities.find(({ id }) => id === campaignId),
  });
  const answer = useActivityStore(({ answers }) => answers[campaignId]);
  const draft = useActivityStore(({ drafts }) => drafts[campaignId]);
  return mergeActivity(campaignId, { activity, answer, draft });
}

/** Lists the newest first, and includes what only this device knows. */
export function useActivityEntries() {
  const query = useQuery(getActivitiesQuery(useUserId()));
  const answers = useActivityStore((state) => state.answers);
  const drafts = useActivityStore((state) => state.drafts);
  const activities = Object.fromEntries((query.data ?? []).map((activity) => [activity.id, activity]));
  const entries = Object.keys({ ...activities, ...answers, ...drafts })
    .flatMap((id) => mergeActivity(id, { activity: activities[id], answer: answers[id], draft: drafts[id] }) ?? [])
    .sort((first, second) => second.updatedAt - first.updatedAt);
  return { query, entries };
}

import type {
  Feed,
  FeedInput,
  FeedTrial,
  FeedTrialInput,
  Outlet,
  OutletInput,
  Topic,
  TopicInput,
} from '@elsesaid/domain';
import { getJson, postJson } from './client';

/** Every field when `id` is null; otherwise the fields to change. */
type Changes<Input> = Partial<Input> & { id: string | null };

export const fetchOutlets = () => getJson<{ outlets: Outlet[]; feeds: Feed[] }>('api/outlets');
export const saveOutlet = (changes: Changes<OutletInput>) => postJson<Outlet>('api/outlets', changes);
export const saveFeed = (changes: Changes<FeedInput>) => postJson<Feed>('api/feeds', changes);
export const runFeedTrial = (input: FeedTrialInput) => postJson<FeedTrial>('api/feeds/trial', input);

export const fetchTopics = () => getJson<Topic[]>('api/topics');
export const saveTopic = (changes: Changes<TopicInput>) => postJson('api/topics', changes);

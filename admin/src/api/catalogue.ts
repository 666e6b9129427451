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

export const fetchOutlets = () => getJson<{ outlets: Outlet[]; feeds: Feed[] }>('api/outlets');
export const saveOutlet = (input: OutletInput) => postJson<Outlet>('api/outlets', input);
export const saveFeed = (input: FeedInput) => postJson<Feed>('api/feeds', input);
export const runFeedTrial = (input: FeedTrialInput) => postJson<FeedTrial>('api/feeds/trial', input);

export const fetchTopics = () => getJson<Topic[]>('api/topics');
export const saveTopic = (input: TopicInput) => postJson('api/topics', input);

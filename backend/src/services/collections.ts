import type { Article, Outlet, Story, StoryOutlet, Topic, User } from '@elsesaid/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection } from './getCollection';

// The collections that several features read. One that a single feature uses is declared with that feature.
export const getUsers = (firestore: Firestore) => getCollection<User>(firestore, 'users');
export const getOutlets = (firestore: Firestore) => getCollection<Outlet>(firestore, 'outlets');
export const getArticles = (firestore: Firestore) => getCollection<Article>(firestore, 'articles');
export const getStories = (firestore: Firestore) => getCollection<Story>(firestore, 'stories');
export const getTopics = (firestore: Firestore) => getCollection<Topic>(firestore, 'topics');
export const getStoryOutlets = (firestore: Firestore) =>
  getCollection<{ outlets: StoryOutlet[] }>(firestore, 'storyOutlets');

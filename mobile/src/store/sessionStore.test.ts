import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { subscribeToUserId } from '../api/auth';
import { createUserStore } from './createUserStore';
import { queryClient } from './queryClient';
import { signOut, startSession, useSessionStore } from './sessionStore';
import { showToast, useToastStore } from './toastStore';
import { getUserStorage } from './userStorage';

jest.mock('../api/auth', () => ({ subscribeToUserId: jest.fn(() => () => {}), signOutOfFirebase: async () => {} }));

const useDraftStore = createUserStore('draft', () => ({ text: '' }));
let stopSession;

const waitForUser = (userId) => waitFor(() => expect(useSessionStore.getState()).toEqual({ isRestored: true, userId }));

async function emitFirebaseUser(userId) {
  subscribeToUserId.mock.lastCall[0](userId);
  await waitForUser(userId);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  stopSession = startSession();
  await emitFirebaseUser('ada');
  useDraftStore.setState({ text: 'Dear editor' });
  queryClient.setQueryData(['user'], 'ada');
});

afterEach(() => stopSession());

it('restores the user and their stores at launch before Firebase answers', async () => {
  stopSession();
  stopSession = startSession();
  await waitForUser('ada');
  expect(useDraftStore.getState().text).toBe('Dear editor');
});

it('gives the next user nothing of the previous one', async () => {
  await emitFirebaseUser('bob');
  expect(useDraftStore.getState().text).toBe('');
  expect(queryClient.getQueryData(['user'])).toBeUndefined();
});

it('removes the user’s keys when Firebase ends the session', async () => {
  await emitFirebaseUser(null);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('drops a write that arrives after sign-out', async () => {
  const storage = getUserStorage('ada');
  await signOut();
  await storage.setItem('late', 'value');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('gives the next user nothing that was set while signed out', async () => {
  await signOut();
  useDraftStore.setState({ text: 'Restored by a late callback' });
  await emitFirebaseUser('bob');
  expect(useDraftStore.getState().text).toBe('');
});

it('dismisses the toast on sign-out', async () => {
  showToast({ message: 'Draft discarded' });
  await signOut();
  expect(useToastStore.getState().toast).toBeNull();
});

it('signs the user in when the device’s storage is full', async () => {
  await signOut();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await emitFirebaseUser('bob');
  expect(useSessionStore.getState().userId).toBe('bob');
});

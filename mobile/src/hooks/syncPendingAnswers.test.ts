import fc from 'fast-check';
import { recordActivity } from '../api/activities';
import { ApiError } from '../api/apiError';
import { answerHandoff, discardDraft, saveDraft, startHandoff, useActivityStore } from '../store/activityStore';
import { resetUserStores } from '../store/createUserStore';
import { queryClient } from '../store/queryClient';
import { setActiveUserId } from '../store/userStorage';
import { syncPendingAnswers } from './syncPendingAnswers';

jest.mock('../api/activities');

const MESSAGE = { subject: 'Your report', body: 'Please add the missing figure.' };

const createActivity = ({ campaignId, state }) => ({ id: campaignId, userId: 'ada', campaignId, state });
const getAnswers = () => useActivityStore.getState().answers;

async function answerQuestion(campaignId, state) {
  await startHandoff({ campaignId, campaignTitle: 'Title', method: 'email', message: MESSAGE }, async () => undefined);
  answerHandoff(state);
}

function resetDevice() {
  setActiveUserId('ada');
  resetUserStores();
  queryClient.clear();
  recordActivity.mockReset().mockImplementation(async (input) => createActivity(input));
}

beforeEach(resetDevice);

it.each(['offline', 'internal', 'resource-exhausted', 'unauthenticated'])(
  'keeps a Yes pending after the error %s',
  async (code) => {
    recordActivity.mockRejectedValue(new ApiError(code, 'Failed'));
    await answerQuestion('first', 'sent');
    await syncPendingAnswers();
    expect(getAnswers().first).toMatchObject({ input: { state: 'sent' }, isRefused: false });
  },
);

it('keeps the text of a Yes that came too late, and does not send it again', async () => {
  recordActivity.mockRejectedValue(new ApiError('failed-precondition', 'Too late'));
  await answerQuestion('first', 'sent');
  await syncPendingAnswers();
  await syncPendingAnswers();
  expect(getAnswers().first).toMatchObject({ input: { message: MESSAGE }, isRefused: true });
  expect(recordActivity).toHaveBeenCalledTimes(1);
});

it('keeps a Yes that is given while an earlier No is in flight', async () => {
  await answerQuestion('first', 'drafted');
  recordActivity.mockImplementationOnce(async (input) => {
    await answerQuestion('first', 'sent');
    return createActivity(input);
  });
  await syncPendingAnswers();
  expect(getAnswers().first.input.state).toBe('sent');
});

it('sends and caches nothing more once another user has signed in', async () => {
  await answerQuestion('first', 'sent');
  await answerQuestion('second', 'sent');
  recordActivity.mockImplementationOnce(async (input) => {
    setActiveUserId('ben');
    return createActivity(input);
  });
  await syncPendingAnswers();
  expect(recordActivity).toHaveBeenCalledTimes(1);
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

it('delivers exactly the Yes answers, whatever the order of actions and failures', async () => {
  const stepArbitrary = fc.record({
    campaignId: fc.constantFrom('first', 'second', 'third'),
    action: fc.constantFrom('sent', 'drafted', 'edit', 'discard'),
    network: fc.constantFrom('online', 'requestLost', 'responseLost'),
  });
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 10 }), async (steps) => {
    resetDevice();
    const countedIds = new Set();
    async function syncOverNetwork(network) {
      recordActivity.mockImplementation(async (input) => {
        if (network !== 'requestLost' && input.state === 'sent') countedIds.add(input.campaignId);
        if (network !== 'online') throw new ApiError('offline', network);
        return createActivity(input);
      });
      await syncPendingAnswers();
    }

    for (const { campaignId, action, network } of steps) {
      if (action === 'edit') await saveDraft(campaignId, MESSAGE);
      else if (action === 'discard') discardDraft(campaignId);
      else await answerQuestion(campaignId, action);
      await syncOverNetwork(network);
    }
    await syncOverNetwork('online');

    const expectedIds = steps.filter(({ action }) => action === 'sent').map(({ campaignId }) => campaignId);
    expect(countedIds).toEqual(new Set(expectedIds));
    expect(getAnswers()).toEqual({});
  });
  await fc.assert(property, { seed: 7, numRuns: 100 });
});

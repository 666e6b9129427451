import { mergeActivity } from './mergeActivity';

const MESSAGE = { subject: 'Subject', body: 'Body' };
const createActivity = (state) => ({ campaignId: 'first', state, ...MESSAGE, updatedAt: 1 });
const createAnswer = (state, isRefused = false) => ({
  input: { campaignId: 'first', state, message: MESSAGE },
  updatedAt: 2,
  isRefused,
});
const draft = { message: { subject: 'Subject', body: 'Edited' }, updatedAt: 3 };

it.each([
  { name: 'nothing', input: {}, expected: undefined },
  {
    name: 'a draft of a message sent from another phone',
    input: { activity: createActivity('sent'), draft },
    expected: 'sent',
  },
  {
    name: 'an undelivered Yes',
    input: { activity: createActivity('drafted'), answer: createAnswer('sent') },
    expected: 'sending',
  },
  { name: 'a refused Yes', input: { answer: createAnswer('sent', true) }, expected: 'uncounted' },
  {
    name: 'an undelivered discard',
    input: { activity: createActivity('drafted'), answer: createAnswer('abandoned') },
    expected: 'abandoned',
  },
  {
    name: 'a draft started after a discard',
    input: { activity: createActivity('abandoned'), draft },
    expected: 'drafted',
  },
])('gives $name the status $expected', ({ input, expected }) => {
  expect(mergeActivity('first', input)?.status).toBe(expected);
});

it("prefers the device's draft to the server's", () => {
  expect(mergeActivity('first', { activity: createActivity('drafted'), draft }).message).toEqual(draft.message);
});

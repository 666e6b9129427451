import { describe, expect, it } from 'vitest';
import { campaignInputSchema } from './campaignInput';

const FORM_VALUES = {
  title: 'Name the sponsor',
  target: 'Signal 24',
  evidence: [{ text: 'No sponsor is named.', url: 'https://signal24.example/debate', sourceName: 'Signal 24' }],
  instructions: ['Send it.'],
  method: 'email',
  recipient: ' Standards@Signal24.example ',
  formUrl: 'left over from the other method',
  subjectTemplate: 'The energy debate',
  bodyTemplate: 'Please name the sponsor of the debate.',
  deadline: '2027-02-02',
  timeZone: 'Europe/London',
  storyId: '',
  outletId: '',
  factId: null,
};

describe('campaignInputSchema', () => {
  it('normalises the recipient and makes unused fields null', () => {
    expect(campaignInputSchema.parse(FORM_VALUES)).toMatchObject({
      recipient: 'standards@signal24.example',
      formUrl: null,
      storyId: null,
    });
  });

  it('accepts its own output', () => {
    const input = campaignInputSchema.parse(FORM_VALUES);
    expect(campaignInputSchema.parse(input)).toEqual(input);
  });

  it.each([
    { name: 'two recipients', input: { recipient: 'a@x.example,b@y.example' }, expected: ['recipient'] },
    { name: 'a form link that is a script', input: { method: 'form', formUrl: 'javascript:1' }, expected: ['formUrl'] },
    { name: 'an impossible date', input: { deadline: '2027-02-30' }, expected: ['deadline'] },
    { name: 'an unknown time zone', input: { timeZone: 'Europe/Aldern' }, expected: ['timeZone'] },
    { name: 'no evidence', input: { evidence: [] }, expected: ['evidence'] },
    { name: 'a blank title and recipient', input: { title: ' ', recipient: '' }, expected: ['title', 'recipient'] },
  ])('reports $name at the field', ({ input, expected }) => {
    const { error } = campaignInputSchema.safeParse({ ...FORM_VALUES, ...input });
    expect(error.issues.map(({ path }) => path.join('.'))).toEqual(expected);
  });
});

import { describe, expect, it } from 'vitest';
import { validateMessage } from './campaignMessage';

const TEMPLATES = { subjectTemplate: 'From [Your town]', bodyTemplate: 'It said “their [sic] fine”. [Your name]' };
const VALID_MESSAGE = { subject: 'Your report', body: 'Please add the inspections.' };
const TOO_SHORT = 'Write at least 20 characters';

describe('validateMessage', () => {
  it.each([
    { name: '19 characters', input: 'a'.repeat(19), expected: TOO_SHORT },
    { name: '20 characters', input: 'a'.repeat(20), expected: null },
    { name: '19 characters inside whitespace', input: ` \n${'a'.repeat(19)}\n\n`, expected: TOO_SHORT },
    { name: '10 emoji', input: '😀'.repeat(10), expected: TOO_SHORT },
    { name: '5,000 characters inside whitespace', input: ` ${'a'.repeat(5000)}\n`, expected: null },
    { name: '5,001 characters', input: 'a'.repeat(5001), expected: 'Keep the message to 5,000 characters or fewer' },
    {
      name: 'an unfilled placeholder',
      input: 'Please add it. Yours, [Your name]',
      expected: 'Replace [Your name] with your own words',
    },
    { name: 'a quoted [sic]', input: 'It said “their [sic] fine”. Ada', expected: null },
    { name: "the author's own brackets", input: 'It said “[the plant] was safe”. Ada', expected: null },
  ])('checks a body of $name', ({ input, expected }) => {
    expect(validateMessage({ ...VALID_MESSAGE, body: input }, TEMPLATES)).toEqual({ subject: null, body: expected });
  });

  it.each([
    { name: 'is blank', input: '  ', expected: 'Add a subject' },
    { name: 'is too long', input: 'a'.repeat(201), expected: 'Keep the subject to 200 characters or fewer' },
    { name: 'holds a placeholder', input: 'From [Your town]', expected: 'Replace [Your town] with your own words' },
  ])('rejects a subject that $name', ({ input, expected }) => {
    expect(validateMessage({ ...VALID_MESSAGE, subject: input }, TEMPLATES)).toEqual({ subject: expected, body: null });
  });
});

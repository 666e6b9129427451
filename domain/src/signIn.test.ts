import { expect, it } from 'vitest';
import { codeSchema, emailSchema } from './signIn';

it.each(['Ada@Example.TEST', ' ada@example.test\n', 'ada @ example.test', 'ada@example.test\u00a0'])(
  'normalises the address %j',
  (input) => {
    expect(emailSchema.parse(input)).toBe('ada@example.test');
  },
);

it.each(['', 'ada', 'ada@example', 'ada@example.test,bob@example.test', `${'a'.repeat(250)}@example.test`])(
  'refuses the address %j',
  (input) => {
    expect(emailSchema.safeParse(input).success).toBe(false);
  },
);

it.each(['482917', '482 917', ' 482917\n'])('normalises the code %j', (input) => {
  expect(codeSchema.parse(input)).toBe('482917');
});

it.each(['48291', '4829170', 'abcdef'])('refuses the code %j', (input) => {
  expect(codeSchema.safeParse(input).success).toBe(false);
});

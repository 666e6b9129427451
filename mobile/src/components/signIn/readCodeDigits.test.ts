import { readCodeDigits } from './readCodeDigits';

it.each([
  { name: 'appends a typed digit', currentCode: '48', text: '482', expected: '482' },
  { name: 'deletes a digit', currentCode: '482917', text: '48291', expected: '48291' },
  { name: 'cleans a pasted code', currentCode: '', text: ' 482 917 is your Elsesaid code', expected: '482917' },
  { name: 'replaces a partial code with a pasted one', currentCode: '11', text: '11482917', expected: '482917' },
  { name: 'starts again on a seventh digit', currentCode: '111111', text: '1111114', expected: '4' },
])('$name', ({ currentCode, text, expected }) => {
  expect(readCodeDigits(text, currentCode)).toBe(expected);
});

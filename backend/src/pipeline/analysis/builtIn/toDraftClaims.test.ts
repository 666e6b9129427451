import { describe, expect, it } from 'vitest';
import { createSourceArticle } from '../../../../test/sourceArticles';
import { parseArticle } from '../text/parseArticle';
import { toDraftClaims } from './toDraftClaims';

const INTRODUCTION = 'Nora Quill, a marine engineer, said that the hull was sound.';

function editSentences(context: string, ...texts: string[]): string[] {
  const { prose } = parseArticle(createSourceArticle('herald', [context, ...texts]));
  return toDraftClaims(prose.slice(-texts.length).map((sentence) => ({ sentence }))).map(({ text }) => text);
}

describe('toDraftClaims', () => {
  it.each([
    { input: 'But the operator will refund tickets.', expected: 'The operator will refund tickets.' },
    { input: 'The operator, however, will refund tickets.', expected: 'The operator will refund tickets.' },
    { input: 'The operator also cancelled two sailings.', expected: 'The operator cancelled two sailings.' },
    { input: 'Quill inspected the rudder.', expected: 'Nora Quill, a marine engineer, inspected the rudder.' },
  ])('turns "$input" into "$expected"', ({ input, expected }) => {
    expect(editSentences(INTRODUCTION, input)).toEqual([expected]);
  });

  it('introduces a person only once', () => {
    expect(editSentences(INTRODUCTION, 'Quill inspected the rudder.', 'Nora Quill found a crack.').at(-1)).toBe(
      'Quill found a crack.',
    );
  });

  it('leaves a company’s name that a longer name ends with', () => {
    const context = 'Corvane said that the hull was sound. Activists formed Stop Corvane in March.';
    expect(editSentences(context, 'Corvane inspected the rudder.')).toEqual(['Corvane inspected the rudder.']);
  });

  it('takes no part of a title for a first name', () => {
    const context = 'Commissioner for Transport Nora Quill said that the hull was sound.';
    expect(editSentences(context, 'Quill inspected the rudder.')).toEqual(['Nora Quill inspected the rudder.']);
  });

  it('leaves a surname that two people share', () => {
    const context = `${INTRODUCTION} Peter Quill said that the deck was wet.`;
    expect(editSentences(context, 'Quill inspected the rudder.')).toEqual(['Quill inspected the rudder.']);
  });
});

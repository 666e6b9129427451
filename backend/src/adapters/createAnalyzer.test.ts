import { describe, expect, it } from 'vitest';
import { builtInAnalyzer } from '../pipeline/analysis/builtInAnalyzer';
import { createAnalyzer } from './createAnalyzer';

const MODEL_ENVIRONMENT = { LANGUAGE_MODEL_URL: 'http://127.0.0.1:8080/v1', LANGUAGE_MODEL_NAME: 'local-model' };

describe('createAnalyzer', () => {
  it.each([undefined, ''])('returns the built-in analyser when LANGUAGE_MODEL_URL is %j', (url) => {
    expect(createAnalyzer({ ...MODEL_ENVIRONMENT, LANGUAGE_MODEL_URL: url })).toBe(builtInAnalyzer);
  });

  it('returns the configured language model when LANGUAGE_MODEL_URL is set', () => {
    expect(createAnalyzer(MODEL_ENVIRONMENT).model).toBe('local-model');
  });

  it.each([
    { overrides: { LANGUAGE_MODEL_NAME: undefined }, expected: 'LANGUAGE_MODEL_NAME is required' },
    { overrides: { LANGUAGE_MODEL_URL: 'models/v1' }, expected: 'LANGUAGE_MODEL_URL is invalid' },
    { overrides: { LANGUAGE_MODEL_TIMEOUT_MS: '600000' }, expected: 'LANGUAGE_MODEL_TIMEOUT_MS is invalid' },
    { overrides: { LANGUAGE_MODEL_MAX_INPUT_LENGTH: '10' }, expected: 'LANGUAGE_MODEL_MAX_INPUT_LENGTH is invalid' },
  ])('throws "$expected"', ({ overrides, expected }) => {
    expect(() => createAnalyzer({ ...MODEL_ENVIRONMENT, ...overrides })).toThrow(expected);
  });
});

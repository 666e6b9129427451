import type { Environment } from '../config';
import type { Analyzer } from '../pipeline/analysis/analyzer';
import { builtInAnalyzer } from '../pipeline/analysis/builtInAnalyzer';
import { createLanguageModelAnalyzer } from './languageModel/createLanguageModelAnalyzer';

/** Article text leaves the server only when the operator sets `LANGUAGE_MODEL_URL`. */
export function createAnalyzer(environment: Environment): Analyzer {
  return environment.LANGUAGE_MODEL_URL ? createLanguageModelAnalyzer(environment) : builtInAnalyzer;
}

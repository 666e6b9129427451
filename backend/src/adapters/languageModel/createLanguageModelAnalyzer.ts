import { httpUrlSchema, SECOND_MS } from '@elsesaid/domain';
import OpenAI from 'openai';
import { z } from 'zod';
import { type Environment, parseEnvironment } from '../../config';
import { analysisDraftSchema } from '../../pipeline/analysis/analysisDraft';
import type { Analyzer } from '../../pipeline/analysis/analyzer';
import { ANALYSIS_INSTRUCTIONS } from './analysisInstructions';
import { serializeArticles } from './serializeArticles';

const MAX_OUTPUT_TOKEN_COUNT = 6000;
/** Leaves the analysis task time to release its lease before the task itself times out. */
const MAX_TIMEOUT_MS = 240 * SECOND_MS;
const DEFAULT_TIMEOUT_MS = 120 * SECOND_MS;
const MIN_INPUT_LENGTH = 4000;
const DEFAULT_INPUT_LENGTH = 40_000;

const modelEnvironmentSchema = z.object({
  LANGUAGE_MODEL_URL: httpUrlSchema,
  LANGUAGE_MODEL_NAME: z.string().min(1),
  LANGUAGE_MODEL_API_KEY: z.string().optional(),
  LANGUAGE_MODEL_TIMEOUT_MS: z.coerce.number().int().positive().max(MAX_TIMEOUT_MS).default(DEFAULT_TIMEOUT_MS),
  LANGUAGE_MODEL_MAX_INPUT_LENGTH: z.coerce.number().int().min(MIN_INPUT_LENGTH).default(DEFAULT_INPUT_LENGTH),
});

/** Returns the reply as a string, which fails the draft schema, when it is incomplete, refused or not JSON. */
function parseReply({ message, finish_reason: finishReason }: OpenAI.ChatCompletion.Choice): unknown {
  const replyText = message.content ?? message.refusal ?? '';
  if (finishReason === 'length' || finishReason === 'content_filter') return replyText;
  try {
    return JSON.parse(replyText);
  } catch {
    return replyText;
  }
}

/** Drafts analyses with a server that speaks the OpenAI-compatible chat completions protocol. */
export function createLanguageModelAnalyzer(environment: Environment): Analyzer {
  const variables = parseEnvironment(modelEnvironmentSchema, environment);
  const client = new OpenAI({
    baseURL: variables.LANGUAGE_MODEL_URL,
    // The client requires a key even for a server that checks none.
    apiKey: variables.LANGUAGE_MODEL_API_KEY || 'none',
    // The task queue retries, with its own backoff.
    maxRetries: 0,
  });
  const draftJsonSchema = z.toJSONSchema(analysisDraftSchema);
  // Some servers enforce `response_format` without showing it to the model.
  const instructions = `${ANALYSIS_INSTRUCTIONS}\n\nJSON Schema of the reply:\n${JSON.stringify(draftJsonSchema)}`;

  return {
    model: variables.LANGUAGE_MODEL_NAME,
    async analyze(articles) {
      const completion = await client.chat.completions.create(
        {
          model: variables.LANGUAGE_MODEL_NAME,
          temperature: 0,
          max_tokens: MAX_OUTPUT_TOKEN_COUNT,
          response_format: {
            type: 'json_schema',
            json_schema: { name: 'analysis', strict: true, schema: draftJsonSchema },
          },
          messages: [
            { role: 'system', content: instructions },
            { role: 'user', content: serializeArticles(articles, variables.LANGUAGE_MODEL_MAX_INPUT_LENGTH) },
          ],
        },
        // The client's `timeout` option ends when the headers arrive; a signal also covers the body.
        { signal: AbortSignal.timeout(variables.LANGUAGE_MODEL_TIMEOUT_MS) },
      );
      const choice = completion.choices?.[0];
      if (!choice) throw new Error('The response from LANGUAGE_MODEL_URL has no choices');
      return parseReply(choice);
    },
  };
}

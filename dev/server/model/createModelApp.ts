import { once } from 'node:events';
import { type Context, Hono } from 'hono';
import { stream } from 'hono/streaming';
import type { ModelArticle } from '../../../backend/src/adapters/languageModel/serializeArticles';
import { createInventedDraft, createValidDraft } from './modelDrafts';

interface CompletionRequest {
  model: string;
  messages: { role: string; content: string }[];
}

type SendReply = (context: Context, articles: ModelArticle[]) => Response | Promise<Response>;

function sendCompletion(context: Context, content: string, finishReason = 'stop'): Response {
  return context.json({
    object: 'chat.completion',
    choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: finishReason }],
  });
}

async function waitForDisconnect(context: Context): Promise<void> {
  await once(context.req.raw.signal, 'abort');
}

const REPLIES_BY_MODEL: Record<string, SendReply> = {
  valid: (context, articles) => sendCompletion(context, JSON.stringify(createValidDraft(articles))),
  invented: (context, articles) => sendCompletion(context, JSON.stringify(createInventedDraft(articles))),
  malformed: (context) => sendCompletion(context, 'Here is the comparison that you asked for.'),
  'wrong-shape': (context) => sendCompletion(context, JSON.stringify({ summary: 'A leak closed the docks.' })),
  truncated: (context, articles) =>
    sendCompletion(context, JSON.stringify(createValidDraft(articles)).slice(0, -10), 'length'),
  slow: async (context) => {
    await waitForDisconnect(context);
    return context.body(null, 504);
  },
  'slow-body': (context) => {
    context.header('Content-Type', 'application/json');
    return stream(context, async (body) => {
      await body.write('{');
      await waitForDisconnect(context);
    });
  },
  'rate-limited': (context) => context.json({ error: { message: 'Too many requests' } }, 429, { 'Retry-After': '30' }),
  unavailable: (context) => context.json({ error: { message: 'Loading model' } }, 503),
  'no-choices': (context) => context.json({}),
};

/** A stand-in for a chat completions server, in which the requested model's name selects the kind of reply. */
export function createModelApp(onRequest: (request: CompletionRequest, headers: Headers) => void): Hono {
  return new Hono().post('/v1/chat/completions', async (context) => {
    const request = await context.req.json<CompletionRequest>();
    onRequest(request, context.req.raw.headers);
    const sendReply = REPLIES_BY_MODEL[request.model];
    if (!sendReply) return context.json({ error: { message: `Unknown model: ${request.model}` } }, 404);
    return sendReply(context, JSON.parse(request.messages.at(-1)?.content ?? '[]'));
  });
}

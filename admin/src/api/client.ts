import { SECOND_MS } from '@elsesaid/domain';
import { ApiError, type RefusalDetails } from '../errors/ApiError';

const REQUEST_TIMEOUT_MS = 90 * SECOND_MS;

interface ErrorBody {
  code?: string;
  message?: string;
  details?: RefusalDetails;
}

/** `path` is relative to the page's `<base>`. The session cookie authenticates the request. */
async function sendRequest<Result>(path: string, options: RequestInit): Promise<Result> {
  const response = await fetch(path, { ...options, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }).catch(() => {
    throw new ApiError('network', `Request failed or timed out: path=${path}`);
  });
  if (response.ok) return response.json();
  // A gateway's error page is not JSON.
  const { code, message, details }: ErrorBody = await response.json().catch(() => ({}));
  throw new ApiError(code ?? 'internal', message ?? `Request failed: status=${response.status}`, details);
}

export function getJson<Result>(path: string, parameters: Record<string, string | null> = {}): Promise<Result> {
  const entries = Object.entries(parameters).filter((entry): entry is [string, string] => entry[1] !== null);
  return sendRequest(entries.length > 0 ? `${path}?${new URLSearchParams(entries)}` : path, {});
}

export function postJson<Result = null>(path: string, body: object = {}): Promise<Result> {
  const headers = { 'Content-Type': 'application/json' };
  return sendRequest(path, { method: 'POST', headers, body: JSON.stringify(body) });
}

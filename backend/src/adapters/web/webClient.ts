import { SECOND_MS } from '@elsesaid/domain';
import got, { type PlainResponse, type Request } from 'got';
import ipaddr from 'ipaddr.js';
import { lookup } from 'node:dns/promises';
import { once } from 'node:events';
import type { IncomingHttpHeaders } from 'node:http';
import { globalHttpAgent, globalHttpsAgent } from 'request-filtering-agent';
import { decodeText } from '../../pipeline/feeds/decodeText';
import { FetchError } from '../../pipeline/feeds/fetchError';
import { resolveHttpUrl } from '../../pipeline/feeds/articleUrl';

const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);
const DEFAULT_HOST_INTERVAL_MS = 2 * SECOND_MS;

interface FetchOptions {
  /** The limit on the body after decompression. */
  maxBytes: number;
  /** The limit on the whole exchange, redirects and body included. */
  timeoutMs: number;
  headers?: Record<string, string | undefined>;
  /** When this resolves to false, the redirect itself is the response. */
  isRedirectAllowed?: (url: string) => Promise<boolean>;
}

export interface WebResponse {
  /** The address after redirects. */
  url: string;
  status: number;
  headers: IncomingHttpHeaders;
  /** Empty unless `status` is 200. */
  text: string;
}

export interface WebClient {
  userAgent: string;
  /** The least time between two requests for pages of one host. */
  hostIntervalMs: number;
  /** Resolves for any HTTP status; rejects with a `FetchError`. */
  fetchText(url: string, options: FetchOptions): Promise<WebResponse>;
  /** False also for a host that does not resolve. */
  resolvesToPrivateAddress(url: string): Promise<boolean>;
}

interface WebClientOptions {
  userAgent: string;
  /** Origins that are reachable although their address is private. */
  allowedOrigins?: string[];
  hostIntervalMs?: number;
}

async function readBody(stream: Request, maxBytes: number, url: string): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of stream as AsyncIterable<Buffer>) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) throw new FetchError('tooLarge', `Body exceeds maxBytes=${maxBytes}: url=${url}`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export function createWebClient({
  userAgent,
  allowedOrigins = [],
  hostIntervalMs = DEFAULT_HOST_INTERVAL_MS,
}: WebClientOptions): WebClient {
  const isOriginAllowed = (url: string) => allowedOrigins.includes(new URL(url).origin);

  async function resolvesToPrivateAddress(url: string): Promise<boolean> {
    if (isOriginAllowed(url)) return false;
    const host = new URL(url).hostname.replace(/^\[|\]$/g, '');
    const addresses = await lookup(host, { all: true }).catch(() => []);
    return addresses.some(({ address }) => ipaddr.process(address).range() !== 'unicast');
  }

  async function refusePrivateAddress(url: string): Promise<void> {
    if (await resolvesToPrivateAddress(url)) throw new FetchError('privateAddress', `Host is private: url=${url}`);
  }

  async function sendRequest(url: string, options: FetchOptions, signal: AbortSignal): Promise<WebResponse> {
    const stream = got.stream(url, {
      // These agents check the address of the socket itself, so a second DNS answer cannot differ from the first.
      agent: isOriginAllowed(url) ? {} : { http: globalHttpAgent, https: globalHttpsAgent },
      headers: { ...options.headers, 'user-agent': userAgent },
      followRedirect: false,
      throwHttpErrors: false,
      signal,
    });
    try {
      const [{ statusCode: status, headers }] = (await once(stream, 'response')) as [PlainResponse];
      if (status !== 200) return { url, status, headers, text: '' };
      const body = await readBody(stream, options.maxBytes, url);
      return { url, status, headers, text: decodeText(body, headers['content-type']) };
    } catch (error) {
      if (error instanceof FetchError) throw error;
      if (signal.aborted) throw new FetchError('timeout', `Exceeded timeoutMs=${options.timeoutMs}: url=${url}`);
      await refusePrivateAddress(url);
      throw new FetchError('unreachable', `${String(error)}: url=${url}`);
    } finally {
      stream.destroy();
    }
  }

  async function fetchText(firstUrl: string, options: FetchOptions): Promise<WebResponse> {
    const signal = AbortSignal.timeout(options.timeoutMs);
    let url = requireHttpUrl(firstUrl);
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
      const response = await sendRequest(url, options, signal);
      if (!REDIRECT_STATUSES.has(response.status) || !response.headers.location) return response;
      url = requireHttpUrl(response.headers.location, url);
      await refusePrivateAddress(url);
      if (options.isRedirectAllowed && !(await options.isRedirectAllowed(url))) return response;
    }
    throw new FetchError('tooManyRedirects', `Exceeded MAX_REDIRECT_COUNT=${MAX_REDIRECT_COUNT}: url=${firstUrl}`);
  }

  return { userAgent, hostIntervalMs, fetchText, resolvesToPrivateAddress };
}

function requireHttpUrl(link: string, baseUrl?: string): string {
  const url = resolveHttpUrl(link, baseUrl);
  if (!url) throw new FetchError('unsupportedUrl', `Not a plain http(s) URL: link=${link.slice(0, 200)}`);
  return url;
}

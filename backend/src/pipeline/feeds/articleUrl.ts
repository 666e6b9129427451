import { MAX_URL_LENGTH } from '@elsesaid/domain';
import normalizeUrl from 'normalize-url';

const TRACKING_PARAMETER =
  /^((utm|at|ns|mc|pk|mtm|itm)_.*|fbclid|gclid|msclkid|igshid|cmp|cmpid|ocid|ncid|icid|intcmp|smid|smtyp|mbid|ito|maca|mod|ref|referrer|rss|wprss|feedtype|feedname|traffic_source|partner|emc|ftag|xtor|taid|guccounter)$/i;
const SLUG_OF_FOUR_WORDS = /\/([^/-]+-){3,}[^/]+\/?$/;
const IDENTIFYING_PARAMETER = /^(id|p|article|story|news|item|post|release)([_-]?id)?$/i;

/** Returns `link` as an absolute URL, or null unless it is http(s), of a storable length and free of credentials. */
export function resolveHttpUrl(link: string | undefined, baseUrl?: string): string | null {
  if (!link || !URL.canParse(link, baseUrl)) return null;
  const { protocol, username, password, href } = new URL(link, baseUrl);
  const isHttp = protocol === 'http:' || protocol === 'https:';
  return isHttp && !username && !password && href.length <= MAX_URL_LENGTH ? href : null;
}

export function removeTrackingParameters(url: string): string {
  const parsedUrl = new URL(url);
  // URLSearchParams would re-encode the parameters that stay.
  const parameters = parsedUrl.search.slice(1).split('&');
  parsedUrl.search = parameters.filter((parameter) => !TRACKING_PARAMETER.test(parameter.replace(/=.*/, ''))).join('&');
  return parsedUrl.href;
}

/** Returns the same key for every spelling of one article's address. */
export function computeUrlKey(url: string): string {
  // A slug identifies the article, so its query is ignored, which also covers unlisted tracking parameters.
  const queryOptions = SLUG_OF_FOUR_WORDS.test(new URL(url).pathname)
    ? { keepQueryParameters: [IDENTIFYING_PARAMETER] }
    : { removeQueryParameters: [TRACKING_PARAMETER] };
  return normalizeUrl(url, { stripProtocol: true, stripHash: true, ...queryOptions });
}

/** Each of `domains` includes its subdomains. */
export function isUrlInDomains(url: string, domains: string[]): boolean {
  const { hostname } = new URL(url);
  return domains.some((domain) => hostname === domain || hostname.endsWith(`.${domain}`));
}

import type { Message } from './campaignMessage';

/** No platform publishes a limit. This admits 5,000 characters of English and keeps longer URLs from being cut. */
export const MAX_MAILTO_URL_LENGTH = 8000;

const LINE_BREAK_PATTERN = /\r\n|\r|\n/g;
// With the u flag, this range matches only unpaired surrogates, on which encodeURIComponent throws.
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

const encodeField = (text: string) => encodeURIComponent(text.replace(LONE_SURROGATE_PATTERN, '\uFFFD'));

/** Builds an RFC 6068 URL for one recipient, or returns null when it would exceed `MAX_MAILTO_URL_LENGTH`. */
export function buildMailtoUrl(recipient: string, { subject, body }: Message): string | null {
  const address = encodeField(recipient).replace('%40', '@');
  // RFC 6068 requires CRLF line breaks in the body field and allows none in a header.
  const encodedSubject = encodeField(subject.replace(LINE_BREAK_PATTERN, ' '));
  const encodedBody = encodeField(body.replace(LINE_BREAK_PATTERN, '\r\n'));
  const url = `mailto:${address}?subject=${encodedSubject}&body=${encodedBody}`;
  return url.length <= MAX_MAILTO_URL_LENGTH ? url : null;
}

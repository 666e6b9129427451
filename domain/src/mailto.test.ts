import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildMailtoUrl, MAX_MAILTO_URL_LENGTH } from './mailto';

const RECIPIENT = 'corrections@harbourpost.example';
const PROPERTY_OPTIONS = { seed: 7, numRuns: 500 };
// RFC 6068 section 2: unreserved characters, percent-encoded octets and some-delims, of which "+" is left out.
const FIELD_VALUE_PATTERN = /^(?:[\w.~!$'()*,;:@-]|%[0-9A-F]{2})*$/;

const syntaxArbitrary = fc.constantFrom(
  '&',
  '=',
  '+',
  '?',
  '#',
  '%',
  '%0A',
  ' ',
  '&bcc=x@y.example',
  '👩‍🔬',
  'شكرا',
  '訂正',
);
const lineArbitrary = fc
  .array(fc.oneof(syntaxArbitrary, fc.string({ unit: 'grapheme', maxLength: 5 })), { maxLength: 8 })
  .map((parts) => parts.join(''));
const lineBreakArbitrary = fc.constantFrom('\n', '\r', '\r\n');

function parseMailtoUrl(url) {
  const [, address, query] = /^mailto:([^?]*)\?(.*)$/.exec(url);
  const fields = query.split('&').map((field) => field.split('='));
  return {
    address,
    fields,
    values: Object.fromEntries(fields.map(([name, value]) => [name, decodeURIComponent(value)])),
  };
}

describe('buildMailtoUrl', () => {
  it('encodes spaces as %20 and line breaks as CRLF', () => {
    expect(buildMailtoUrl(RECIPIENT, { subject: 'A + B', body: 'One\nTwo' })).toBe(
      `mailto:${RECIPIENT}?subject=A%20%2B%20B&body=One%0D%0ATwo`,
    );
  });

  it('round-trips any subject and body', () => {
    const linesArbitrary = fc.array(lineArbitrary, { maxLength: 4 });
    fc.assert(
      fc.property(lineArbitrary, linesArbitrary, lineBreakArbitrary, (subject, lines, lineBreak) => {
        const { values } = parseMailtoUrl(buildMailtoUrl(RECIPIENT, { subject, body: lines.join(lineBreak) }));
        expect(values).toEqual({ subject, body: lines.join('\r\n') });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('admits no extra header or recipient', () => {
    const textArbitrary = fc.tuple(lineArbitrary, lineBreakArbitrary, lineArbitrary).map((parts) => parts.join(''));
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (subject, body) => {
        const { address, fields, values } = parseMailtoUrl(buildMailtoUrl(RECIPIENT, { subject, body }));
        expect(address).toBe(RECIPIENT);
        expect(fields).toEqual([
          ['subject', expect.stringMatching(FIELD_VALUE_PATTERN)],
          ['body', expect.stringMatching(FIELD_VALUE_PATTERN)],
        ]);
        expect(values.subject).not.toMatch(/[\r\n]/);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('encodes separators in the recipient', () => {
    const url = buildMailtoUrl('a+b@x.example,c@y.example?cc=d', { subject: 'S', body: 'B' });
    expect(parseMailtoUrl(url).address).toBe('a%2Bb@x.example%2Cc%40y.example%3Fcc%3Dd');
  });

  it('replaces an unpaired surrogate', () => {
    const url = buildMailtoUrl(RECIPIENT, { subject: 'S', body: 'a\uD83Db' });
    expect(parseMailtoUrl(url).values.body).toBe('a\uFFFDb');
  });

  it('holds 5,000 characters of English', () => {
    const body = 'Please add the two failed inspections to reports. '.repeat(100);
    expect(parseMailtoUrl(buildMailtoUrl(RECIPIENT, { subject: 'S', body })).values.body).toHaveLength(5000);
  });

  it('returns null rather than a truncated URL', () => {
    expect(buildMailtoUrl(RECIPIENT, { subject: 'S', body: '訂'.repeat(MAX_MAILTO_URL_LENGTH / 8) })).toBeNull();
  });
});

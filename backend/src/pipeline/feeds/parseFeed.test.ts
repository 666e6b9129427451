import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { renderRss } from '../../../test/feedFixtures';
import { FetchError } from './fetchError';
import { parseFeed } from './parseFeed';

const FEED_URL = 'https://news.example/world/feed';
const parseItem = (item) => parseFeed(renderRss({ title: 'Docks close', link: '/docks', ...item }), FEED_URL)[0];

const DOCUMENTS = {
  RSS: `<rss version="2.0"><channel><item><title>Docks close</title><link>/docks</link>
    <description>A tank leaked.</description><pubDate>Tue, 05 Jan 2027 14:30:00 GMT</pubDate>
    <enclosure url="/docks.jpg" type="image/jpeg" length="1"/></item></channel></rss>`,
  RDF: `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/"
    xmlns:dc="http://purl.org/dc/elements/1.1/" xmlns:media="http://search.yahoo.com/mrss/">
    <channel><title>News</title></channel><item><title>Docks close</title><link>/docks</link>
    <description>A tank leaked.</description><dc:date>2027-01-05T14:30:00Z</dc:date>
    <media:content url="/small.jpg" width="140"/><media:content url="/docks.jpg" width="900"/></item></rdf:RDF>`,
  Atom: `<feed xmlns="http://www.w3.org/2005/Atom"><entry><title>Docks close</title>
    <link rel="enclosure" type="image/jpeg" href="/docks.jpg"/><link href="/docks"/><summary>A tank leaked.</summary>
    <published>2027-01-05T14:30:00Z</published><updated>2027-01-06T00:00:00Z</updated></entry></feed>`,
  JSON: `{"version": "https://jsonfeed.org/version/1.1", "title": "News", "items": [{"id": "1", "title": "Docks close",
    "url": "/docks", "summary": "A tank leaked.", "date_published": "2027-01-05T14:30:00Z", "image": "/docks.jpg"}]}`,
};

describe.each(Object.entries(DOCUMENTS))('%s', (_, document) => {
  it('gives every field, with absolute URLs', () => {
    expect(parseFeed(document, FEED_URL)).toEqual([
      {
        title: 'Docks close',
        url: 'https://news.example/docks',
        publishedAt: Date.parse('2027-01-05T14:30:00Z'),
        description: 'A tank leaked.',
        imageUrl: 'https://news.example/docks.jpg',
      },
    ]);
  });

  it('throws a FetchError wherever it is truncated', () => {
    const lengths = fc.integer({ min: 0, max: document.length - 1 });
    fc.assert(
      fc.property(lengths, (length) => {
        expect(() => parseFeed(document.slice(0, length), FEED_URL)).toThrow(FetchError);
      }),
      { seed: 1 },
    );
  });
});

it.each([
  { name: 'entities', input: 'Caf&eacute; &amp; bar&#8217;s', expected: 'Café & bar’s' },
  { name: 'escaped HTML', input: '&lt;em&gt;Docks&lt;/em&gt; &amp;amp; ferries', expected: 'Docks & ferries' },
  { name: 'HTML in CDATA', input: '<![CDATA[CO<sub>2</sub> &amp; <b>oil</b>]]>', expected: 'CO2 & oil' },
  { name: 'a script', input: '<![CDATA[Docks<script>run()</script>]]>', expected: 'Docks' },
  { name: 'a line break', input: '<![CDATA[Docks<br>close]]>', expected: 'Docks close' },
  { name: 'bare symbols', input: '<![CDATA[R&D falls < 3% at Q&A]]>', expected: 'R&D falls < 3% at Q&A' },
  { name: 'invisible characters', input: '\n Do\u00adcks\u00a0\u200b close\u202e ', expected: 'Docks close' },
])('gives plain text for a title with $name', ({ input, expected }) => {
  expect(parseItem({ title: input }).title).toBe(expected);
});

it('resolves a link against xml:base', () => {
  const document = DOCUMENTS.Atom.replace('<entry>', '<entry xml:base="https://www.news.example/">');
  expect(parseFeed(document, FEED_URL)[0].url).toBe('https://www.news.example/docks');
});

it('uses a permalink GUID when there is no link', () => {
  expect(parseItem({ link: '', guid: 'https://news.example/guid' }).url).toBe('https://news.example/guid');
});

it.each(['javascript:run()', 'ftp://news.example/a', 'data:text/html,a', 'https://user:secret@news.example/', ''])(
  'drops an item whose link is "%s"',
  (link) => expect(parseItem({ link })).toBeUndefined(),
);

it('removes the syndication footer from a description', () => {
  const description = '<![CDATA[<p>A tank leaked.</p><p>The post <a>Docks close</a> appeared first on News.</p>]]>';
  expect(parseItem({ description }).description).toBe('A tank leaked.');
});

it('shortens a long description at a word boundary', () => {
  expect(parseItem({ description: 'harbour '.repeat(500) }).description).toMatch(/^(harbour ){74}harbour…$/);
});

it('names a truncated JSON feed as malformed', () => {
  expect(() => parseFeed(DOCUMENTS.JSON.slice(0, -5), FEED_URL)).toThrow('not well-formed');
});

it('accepts a feed without items', () => {
  expect(parseFeed(renderRss(), FEED_URL)).toEqual([]);
});

it('reads the fields that follow an unclosed HTML tag', () => {
  const document = renderRss({ description: 'A tank<br>leaked.', title: 'Docks close', link: '/docks' });
  expect(parseFeed(document, FEED_URL)).toMatchObject([{ title: 'Docks close', description: 'A tank leaked.' }]);
});

it('decodes the entities of a link once', () => {
  expect(parseItem({ link: '/docks?a=1&amp;copy=2&reg=3' }).url).toBe('https://news.example/docks?a=1&copy=2&reg=3');
});

it('reads an Atom title in XHTML', () => {
  const title = '<title type="xhtml"><div xmlns="http://www.w3.org/1999/xhtml">Docks <b>close</b></div></title>';
  expect(parseFeed(DOCUMENTS.Atom.replace(/<title>.*<\/title>/, title), FEED_URL)[0].title).toBe('Docks close');
});

it('reads Atom elements that have a namespace prefix', () => {
  const document = DOCUMENTS.Atom.replace(/<\/?/g, '$&atom:');
  expect(parseFeed(document, FEED_URL)).toEqual(parseFeed(DOCUMENTS.Atom, FEED_URL));
});

it('skips a JSON item of the wrong type', () => {
  expect(parseFeed(DOCUMENTS.JSON.replace('[', '[null, {"title": 1},'), FEED_URL)).toHaveLength(1);
});

it.each([
  { name: 'too many elements', description: '<br/>'.repeat(200_000) },
  { name: 'too deep nesting', description: '<div>'.repeat(500) },
])('refuses a feed with $name', ({ description }) => {
  expect(() => parseItem({ description })).toThrow('too complex');
});

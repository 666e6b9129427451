import { decodeXML } from 'entities';
import { Parser } from 'htmlparser2';
import { FetchError } from './fetchError';

// These bound the memory and the parse time of a body that is within the size limit.
const MAX_ELEMENT_COUNT = 200_000;
const MAX_ELEMENT_DEPTH = 500;
const CDATA_SECTION = /<!\[CDATA\[(.*?)(?:\]\]>|$)/s;

/** Values stay as they are in the source and are decoded on demand, because a poll uses little of a feed. */
export interface XmlElement {
  /** In lower case, with its namespace prefix. */
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  /** The source between the opening and the closing tag. */
  content: string;
}

/** Returns the top-level elements of `source`. Like a browser, it accepts unknown entities and unclosed elements. */
export function parseXml(source: string): XmlElement[] {
  const topLevelElements: XmlElement[] = [];
  const openElements: { element: XmlElement; contentStart: number }[] = [];
  let elementCount = 0;
  const parser: Parser = new Parser(
    {
      onopentag(name, attributes) {
        if (++elementCount > MAX_ELEMENT_COUNT || openElements.length >= MAX_ELEMENT_DEPTH) {
          throw new FetchError(
            'tooLarge',
            `XML is too complex: elementCount=${elementCount} depth=${openElements.length}`,
          );
        }
        const element = { name, attributes, children: [], content: '' };
        (openElements.at(-1)?.element.children ?? topLevelElements).push(element);
        openElements.push({ element, contentStart: parser.endIndex + 1 });
      },
      onclosetag() {
        const closed = openElements.pop();
        if (closed) closed.element.content = source.slice(closed.contentStart, parser.startIndex);
      },
    },
    { xmlMode: true, lowerCaseTags: true, decodeEntities: false },
  );
  parser.end(source);
  return topLevelElements;
}

export function findChildren(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.filter((child) => child.name === name);
}

export function readAttribute(element: XmlElement | undefined, name: string): string | undefined {
  const value = element?.attributes[name];
  return value ? decodeXML(value).trim() : undefined;
}

/** Returns the content of `element` with its entities and CDATA sections resolved; nested tags stay in it. */
export function readText({ content }: XmlElement): string {
  const isCdata = (partIndex: number) => partIndex % 2 === 1;
  const parts = content.split(CDATA_SECTION).map((part, index) => (isCdata(index) ? part : decodeXML(part)));
  return parts.join('').trim();
}

/** Returns the first text that is not empty among the children called `names`, in the order of `names`. */
export function readChildText(parent: XmlElement, ...names: string[]): string | undefined {
  for (const name of names) {
    const text = findChildren(parent, name).map(readText).find(Boolean);
    if (text) return text;
  }
  return undefined;
}

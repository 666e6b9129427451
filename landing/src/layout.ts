import { html } from 'hono/html';

export type Html = ReturnType<typeof html>;

export interface Site {
  /** Without a trailing slash. */
  url: string;
  operator: { name: string; address: string; email: string };
}

const FOOTER_LINKS = [
  ['method', 'How it works'],
  ['contact', 'Contact and corrections'],
  ['privacy', 'Privacy'],
  ['terms', 'Terms'],
  ['delete-account', 'Delete your account'],
];

export const renderMailLink = ({ operator }: Site) => html`<a href="mailto:${operator.email}">${operator.email}</a>`;

/** A card of terms, each with its description. */
export function renderDefinitions(definitions: [term: string, description: string][]): Html {
  return html`<dl class="card">
    ${definitions.map(
      ([term, description]) =>
        html`<div>
          <dt>${term}</dt>
          <dd>${description}</dd>
        </div>`,
    )}
  </dl>`;
}

export function renderPage(site: Site, title: string, content: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta property="og:site_name" content="Elsesaid" />
        <meta property="og:title" content="${title}" />
        <title>${title} · Elsesaid</title>
        <link rel="stylesheet" href="${site.url}/styles.css" />
      </head>
      <body>
        <header>
          <a class="wordmark" href="${site.url}/">Else<em>said</em></a>
        </header>
        <main>${content}</main>
        <footer>
          <nav aria-label="About Elsesaid">
            ${FOOTER_LINKS.map(([path, label]) => html`<a href="${site.url}/${path}">${label}</a>`)}
          </nav>
          <p>${site.operator.name}, ${site.operator.address}</p>
        </footer>
      </body>
    </html>`;
}

import { CATEGORY_LABELS } from '@elsesaid/domain';
import { html, raw } from 'hono/html';
import type { NewsPage, NewsSite } from './newsSite';

const STYLES = `
  :root { color-scheme: light dark; font: 19px/1.55 Georgia, serif; }
  body { max-width: 36rem; margin: 0 auto; padding: 0 1.1rem 3rem; }
  header { padding: 1rem 0; border-bottom: 3px double; font-size: 1.4rem; font-weight: 700; text-align: center; }
  nav, time, footer { display: block; font: 0.75rem/1.5 system-ui, sans-serif; opacity: 0.75; }
  nav { margin-top: 1.5rem; font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; }
  h1 { margin: 0.4rem 0 0.6rem; font-size: 1.7rem; line-height: 1.2; }
  aside { padding: 1.5rem; border: 1px solid; font-weight: 700; text-align: center; }
  footer { margin-top: 2.5rem; padding-top: 1rem; border-top: 1px solid; }
`;

export function renderArticlePage(site: NewsSite, page: NewsPage) {
  const section = page.isOpinion ? 'Opinion' : page.category ? CATEGORY_LABELS[page.category] : 'News';
  const date = new Date(page.publishedAt);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.title} | ${site.name}</title>
        <style>
          ${raw(STYLES)}
        </style>
      </head>
      <body>
        <header>${site.name}</header>
        <nav>${section}</nav>
        <h1>${page.title}</h1>
        <time datetime="${date.toISOString()}">${date.toUTCString()}</time>
        <article>${(page.paragraphs ?? [page.description]).map((paragraph) => html`<p>${paragraph}</p>`)}</article>
        ${page.paragraphs ? '' : html`<aside>Subscribe to continue reading.</aside>`}
        <footer>Served by the Elsesaid development server.</footer>
      </body>
    </html>`;
}

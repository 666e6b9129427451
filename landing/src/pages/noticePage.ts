import { html } from 'hono/html';
import { renderPage, type Site } from '../layout';

export function renderNoticePage(site: Site, title: string, message: string) {
  return renderPage(
    site,
    title,
    html`<h1>${title}</h1>
      <p class="lead">${message}</p>
      <a class="button" href="${site.url}/">About Elsesaid</a>`,
  );
}

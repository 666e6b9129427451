export const PAGE_TITLE = 'Chemical leak closes Port Aldern docks';

export const PAGE_PARAGRAPHS = Array.from(
  { length: 10 },
  (_, index) =>
    `Crews at berth ${index + 1} of the Port Aldern docks worked overnight, and said that the chemical leak was contained.`,
);

export function renderPage({ head = '', paragraphs = PAGE_PARAGRAPHS, footer = '' } = {}) {
  const article = paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join('');
  return `<!doctype html><html><head><title>${PAGE_TITLE}</title>${head}</head><body>
    <nav><a href="/">Home</a></nav><article><h1>${PAGE_TITLE}</h1>${article}</article>${footer}</body></html>`;
}

import palettes from './colors.json';

const AA_TEXT_CONTRAST = 4.5;
const SURFACES = ['page', 'card', 'subtle'];
const TONES = Object.keys(palettes.light)
  .filter((name) => name.endsWith('-tint'))
  .map((name) => name.replace('-tint', ''));
const COLOR_PAIRS = [
  ...['heading', 'body', 'secondary', 'link', ...TONES].flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ...TONES.map((tone) => [tone, `${tone}-tint`]),
  ...['on-primary', 'hero-accent', 'hero-body'].map((text) => [text, 'hero']),
  ['on-primary', 'primary'],
  ['on-primary', 'danger-fill'],
];

function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function isReadable(text, background) {
  const luminances = [text, background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) >= AA_TEXT_CONTRAST;
}

it.each(['light', 'dark'])('%s text meets WCAG AA on each of its backgrounds', (scheme) => {
  const colors = palettes[scheme];
  expect(COLOR_PAIRS.filter(([text, background]) => !isReadable(colors[text], colors[background]))).toEqual([]);
});

it('an outlet’s initial meets WCAG AA on every outlet colour', () => {
  expect(palettes.outlets.filter((color) => !isReadable(palettes.light['on-primary'], color))).toEqual([]);
});

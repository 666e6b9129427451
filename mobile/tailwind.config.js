const path = require('node:path');
const { light } = require('./src/theme/colors.json');

module.exports = {
  content: [path.join(__dirname, 'src/**/*.tsx')],
  presets: [require('nativewind/preset')],
  // ThemeView sets the colour variables, so no `dark:` variant is in use.
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(light).map((name) => [name, `var(--color-${name})`])),
    },
  },
};

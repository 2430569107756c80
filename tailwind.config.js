const path = require('node:path');

const palette = require('./src/components/ui/palette.json');

function toCssVariables(colors) {
  const toChannels = (hex) =>
    [1, 3, 5].map((offset) => parseInt(hex.slice(offset, offset + 2), 16)).join(' ');
  return Object.fromEntries(
    Object.entries(colors).map(([name, hex]) => [`--color-${name}`, toChannels(hex)]),
  );
}

module.exports = {
  content: ['src/**/*.tsx', 'dev/app/**/*.tsx'].map((glob) => path.join(__dirname, glob)),
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's base styles colour empty inputs with gray-400, which fails the contrast minimum.
      gray: { 400: 'rgb(var(--color-muted))' },
      ...Object.fromEntries(
        Object.keys(palette.light).map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
      ),
    },
    fontFamily: {
      regular: ['Inter_400Regular'],
      strong: ['Inter_600SemiBold'],
      display: ['BarlowCondensed_700Bold'],
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': toCssVariables(palette.light),
        '@media (prefers-color-scheme: dark)': { ':root': toCssVariables(palette.dark) },
      }),
  ],
};

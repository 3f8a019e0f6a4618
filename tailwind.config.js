const palette = require('./constants/palette.json');

const variables = (colours) =>
  Object.fromEntries(Object.entries(colours).map(([name, value]) => [`--${name}`, value]));

module.exports = {
  content: ['./{app,components,device,constants}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(palette.light).map((name) => [name, `var(--${name})`])
      ),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(palette.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(palette.dark) },
      }),
  ],
};

const { cssVariables, fonts, palettes } = require('./contexts/tokens');
const nativewind = require('nativewind/preset');

// On phones the preset would make our colour `border-hairline` a width too, on all four sides.
const preset = nativewind();
delete preset.theme?.extend.borderWidth;

module.exports = {
  content: ['./{app,components,contexts,features,platform}/**/!(*.test).{ts,tsx}'],
  presets: [{ ...preset, nativewind: true }],
  darkMode: 'class',
  // Otherwise every element of the page gets 50 CSS variables, which slows each change of screen.
  experimental: { optimizeUniversalDefaults: process.env.NATIVEWIND_OS === 'web' },
  // Each weight is a font file of its own, so `font-semibold` names a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      black: '#000000',
      white: '#ffffff',
      ...Object.fromEntries(
        Object.keys(cssVariables(palettes.dark)).map((variable) => [
          variable.slice(2),
          `rgb(var(${variable}) / <alpha-value>)`,
        ]),
      ),
    },
    // Under `extend`, or on phones the preset's system fonts would win.
    extend: {
      fontFamily: Object.fromEntries(
        Object.entries(fonts).map(([name, family]) => [name, [family, 'sans-serif']]),
      ),
    },
  },
};

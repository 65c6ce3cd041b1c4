const palette = require('./app/theme/palette.json');

const roles = Object.keys(palette.light).map((role) => [role, `var(--${role})`]);

module.exports = {
  content: ['./app/**/*.js', '!./app/**/*.test.js'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries(roles), ...palette.fixed },
    fontFamily: { body: ['Poppins_400Regular'], heavy: ['Poppins_600SemiBold'] },
    extend: { borderRadius: { card: '12px', result: '20px' }, maxWidth: { column: '600px' } },
  },
};

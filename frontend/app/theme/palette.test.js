import palette from './palette.json';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

test.each(['light', 'dark'])(
  'every text colour has a contrast of 4.5 on its grounds in the %s theme',
  (scheme) => {
    const colors = { ...palette[scheme], ...palette.fixed };
    const pairings = [
      ...['text', 'strong', 'muted', 'danger'].flatMap((text) =>
        ['page', 'card', 'tint', 'panel'].map((ground) => [text, ground]),
      ),
      ...Object.keys(colors)
        .filter((role) => role.startsWith('on-'))
        .map((text) => [text, text.slice(3)]),
    ];
    expect(pairings.filter(([text, ground]) => contrast(colors[text], colors[ground]) < 4.5)).toEqual([]);
  },
);

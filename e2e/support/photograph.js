import { inRoot } from '../../scripts/shell.js';

const LOOKS = {
  light: {},
  dark: { theme: 'dark' },
  narrow: { width: 360 },
  hindi: { width: 360, language: 'hi' },
};

/**
 * Saves a screen in each look as .cache/screens/<name>-<look>.png.
 * `prepare(page, look)` brings the screen to the state wanted; other options go to `open`.
 */
export async function photograph(open, person, { name, prepare, looks = Object.keys(LOOKS), ...options }) {
  for (const look of looks) {
    const page = await open(person, { ...options, ...LOOKS[look] });
    await page.waitForLoadState('networkidle');
    await prepare?.(page, look);
    await page.screenshot({
      path: inRoot('.cache', 'screens', `${name}-${look}.png`),
      animations: 'disabled',
    });
    await page.close();
  }
}

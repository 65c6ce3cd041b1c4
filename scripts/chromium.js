import { findProgram } from './shell.js';

/** The machine's own Chromium, or undefined to use the one that Playwright installs. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH || findProgram(['chromium', 'chromium-browser', 'google-chrome']);

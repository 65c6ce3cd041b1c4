import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { announce, hashFiles, inRoot, sourceFiles, tool } from './shell.js';

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|wasm|ico)$/;
const brotli = promisify(zlib.brotliCompress);
const gzip = promisify(zlib.gzip);

/** The settings that Expo writes into the bundle. */
function bundledSettings() {
  return JSON.stringify(
    Object.entries(process.env)
      .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
      .sort(),
  );
}

export function expo(args, env = {}) {
  // Metro keeps its cache in the temporary folder, keyed by neither checkout nor settings.
  const cache = inRoot('.cache', `metro-${hashFiles([], bundledSettings()).slice(0, 8)}`);
  fs.mkdirSync(cache, { recursive: true });
  return tool('expo', args, {
    cwd: inRoot('frontend'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', TMPDIR: cache, TEMP: cache, ...env },
  });
}

const exportFor = (platform, folder, flags = []) =>
  expo(['export', '--platform', platform, '--output-dir', folder, ...flags], { NODE_ENV: 'production' });

function sourceHash() {
  const sources = ['frontend', 'rules'].flatMap((folder) => sourceFiles(inRoot(folder)));
  const files = [inRoot('package-lock.json'), ...sources.filter((name) => !name.endsWith('.test.js'))];
  return hashFiles(files, bundledSettings());
}

async function precompress(folder) {
  const names = fs.readdirSync(folder, { recursive: true }).filter((name) => COMPRESSIBLE.test(name));
  await Promise.all(
    names.map(async (name) => {
      const file = path.join(folder, name);
      const bytes = fs.readFileSync(file);
      fs.writeFileSync(`${file}.br`, await brotli(bytes));
      fs.writeFileSync(`${file}.gz`, await gzip(bytes, { level: 9 }));
    }),
  );
}

/** Exports the web app into frontend/dist, unless that was built from these very sources. */
export async function buildWeb() {
  const [dist, draft] = [inRoot('frontend', 'dist'), inRoot('frontend', 'dist-next')];
  const stamp = path.join(dist, '.source-hash');
  const hash = sourceHash();
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === hash) return;

  announce('Building the web app (about a minute the first time)');
  await exportFor('web', path.basename(draft));
  await precompress(draft);
  fs.rmSync(dist, { recursive: true, force: true });
  fs.renameSync(draft, dist);
  fs.writeFileSync(stamp, hash);
}

/** Bundles the app for both phones, which catches imports that only the web accepts. */
export async function buildPhones() {
  // The Hermes compiler is shipped for x64 only, outside macOS.
  const flags = process.arch === 'x64' || process.platform === 'darwin' ? [] : ['--no-bytecode'];
  for (const platform of ['android', 'ios']) {
    announce(`Bundling the ${platform} app`);
    await exportFor(platform, `dist-${platform}`, flags);
  }
}

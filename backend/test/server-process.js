import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { reservePort } from './ports.js';
import { emptyStorage } from './storage.js';

export const entryFile = (name) => fileURLToPath(new URL(`../${name}.js`, import.meta.url));

/** Asks until `probe` gives something truthy, and returns that. */
export async function eventually(probe, what, seconds = 180) {
  const deadline = Date.now() + seconds * 1000;
  for (;;) {
    const found = await probe();
    if (found) return found;
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}`);
    await sleep(25);
  }
}

// The developer's own settings must not point a test at real data or a real mail server.
const INHERITED =
  /^(PATH|HOME|TMPDIR|TEMP|TMP|SystemRoot|TZ|LANG|npm_config_.*|.*_proxy|NODE_EXTRA_CA_CERTS)$/i;
export const cleanEnv = () =>
  Object.fromEntries(Object.entries(process.env).filter(([name]) => INHERITED.test(name)));

// A test file that fails before its clean-up must not leave a server behind.
const running = new Set();
process.prependListener('exit', () => running.forEach((child) => child.kill('SIGKILL')));

/** The real server as a process of its own, on a free port and empty storage unless `env` names a DATA_DIR. */
export async function startServer({
  env = {},
  command = [process.execPath, entryFile('server')],
  cwd,
  startSeconds,
} = {}) {
  const storage = env.DATA_DIR ? {} : await emptyStorage();
  const settings = { PORT: await reservePort(), TRUST_PROXY: '127.0.0.1', ...storage, ...env };
  const url = `http://127.0.0.1:${settings.PORT}`;
  const codes = new Map();
  const output = [];
  let child;
  let closed;

  function record(line) {
    output.push(line);
    const [, contact, code] = line.match(/^Sign-in code for (.+): (\d{6})$/) ?? [];
    if (code) codes.set(contact, code);
  }

  const isRunning = () => child.exitCode === null && child.signalCode === null;

  async function isReady() {
    if (isRunning()) return (await fetch(`${url}/health`).catch(() => null))?.ok;
    await closed;
    throw new Error(`The server exited with ${child.exitCode}:\n${output.slice(-30).join('\n')}`);
  }

  async function start() {
    child = spawn(command[0], command.slice(1), { cwd, env: { ...cleanEnv(), ...settings } });
    running.add(child);
    closed = once(child, 'close').finally(() => running.delete(child));
    for (const input of [child.stdout, child.stderr]) createInterface({ input }).on('line', record);
    await eventually(isReady, 'the server to start', startSeconds).catch(async (error) => {
      await stop('SIGKILL');
      throw error;
    });
  }

  /** Returns the exit code. */
  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await closed)[0];
  }

  await start();
  return {
    url,
    settings,
    output,
    start,
    stop,
    pid: () => child.pid,
    restart: (signal) => stop(signal).then(start),
    /** The next unread sign-in code printed for a contact, written as the server stores it. */
    async codeFor(contact) {
      const code = await eventually(() => codes.get(contact), `a code for ${contact}`);
      codes.delete(contact);
      return code;
    },
  };
}

/** Runs one of the product's commands to its end. A failure throws, with what it printed. */
export const runCli = (args, env) =>
  promisify(execFile)(process.execPath, [entryFile('../scripts/cli'), ...args], {
    env: { ...cleanEnv(), ...env },
  });

import fs from 'node:fs/promises';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { flush } from './flush.js';
import { unavailable } from './unavailable.js';

const KEY = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;
const DRAFT = '.part';
const S3_TIMEOUT_MS = 15_000;

function checked(key) {
  if (!KEY.test(key)) throw new Error('A file key is made of letters, digits, "_", "-", "." and "/"');
  return key;
}

const nullIfMissing = (error) => (error.code === 'ENOENT' ? null : Promise.reject(error));

export function diskFiles(root) {
  const locate = (key) => path.join(root, checked(key));
  return {
    async put(key, buffer) {
      const file = locate(key);
      const draft = file + DRAFT;
      await fs.mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
      await fs.writeFile(draft, buffer, { flush: true, mode: 0o600 });
      await fs.rename(draft, file);
      await flush(path.dirname(file));
    },
    get: async (key) => fs.readFile(locate(key)).catch(nullIfMissing),
    async remove(key) {
      // A crash may have left a draft, which must not outlive its owner either.
      for (const file of [locate(key), locate(key) + DRAFT]) await fs.rm(file, { force: true });
    },
    async *keys() {
      const entries = await fs.readdir(root, { recursive: true, withFileTypes: true }).catch(nullIfMissing);
      for (const entry of entries ?? []) {
        if (!entry.isFile() || entry.name.endsWith(DRAFT)) continue;
        yield path.relative(root, path.join(entry.parentPath, entry.name)).replaceAll(path.sep, '/');
      }
    },
  };
}

export function s3Files({ url, region, accessKeyId, secretAccessKey, prefix: base }, folder) {
  const prefix = base + folder;
  const client = new AwsClient({ accessKeyId, secretAccessKey, region, service: 's3', retries: 2 });
  const locate = (key) => `/${prefix}${checked(key)}`;

  /** The reply's body, or null if there is no such file. */
  async function request(method, target, body) {
    try {
      const signal = AbortSignal.timeout(S3_TIMEOUT_MS);
      const response = await client.fetch(`${url}${target}`, { method, body, signal });
      const bytes = Buffer.from(await response.arrayBuffer());
      if (response.ok) return bytes;
      if (response.status === 404 && method !== 'PUT' && !bytes.includes('NoSuchBucket')) return null;
      throw new Error(`${method} was answered with ${response.status}`);
    } catch (error) {
      throw unavailable('The object store', error);
    }
  }

  return {
    put: async (key, buffer) => void (await request('PUT', locate(key), buffer)),
    get: async (key) => request('GET', locate(key)),
    remove: async (key) => void (await request('DELETE', locate(key))),
    async *keys() {
      const query = new URLSearchParams({ 'list-type': 2, prefix });
      for (;;) {
        // Our keys hold nothing that XML escapes.
        const page = String(await request('GET', `?${query}`));
        const keys = Array.from(page.matchAll(/<Key>([^<]+)<\/Key>/g), (match) => match[1]);
        yield* keys.map((key) => key.slice(prefix.length));
        if (!page.includes('<IsTruncated>true</IsTruncated>')) return;
        query.set('start-after', keys.at(-1));
      }
    },
  };
}

/** Uploaded files by key: put, get (null if absent), remove and keys. */
export function createFiles(config) {
  return config.s3 ? s3Files(config.s3, 'files/') : diskFiles(path.join(config.dataDir, 'files'));
}

import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { readConfig } from './config.js';
import { newDataDir } from './test/storage.js';

const DATA_DIR = newDataDir();

test('a bad setting is named, and its value is not repeated', () => {
  const bad = {
    PORT: 'eighty',
    DATABASE_URL: 'mysql://root:hunter2@localhost/cooks',
    REDIS_URL: 'localhost',
    S3_PREFIX: '../up',
    SECRET: 'hunter2',
    MODERATORS: 'asha',
    TRUST_PROXY: 'true',
    LOG_LEVEL: 'loud',
    BACKUP_DIR: path.join(DATA_DIR, 'backups'),
  };
  for (const [name, value] of Object.entries(bad)) {
    assert.throws(
      () => readConfig({ DATA_DIR, [name]: value }),
      ({ message }) => message.startsWith(`Bad setting ${name}: `) && !message.includes('hunter2'),
    );
  }
});

test('a data folder that cannot be made is named', () => {
  fs.writeFileSync(`${DATA_DIR}.txt`, '');
  assert.throws(
    () => readConfig({ DATA_DIR: `${DATA_DIR}.txt/inside` }),
    /Bad setting DATA_DIR: cannot write/,
  );
});

test('servers that share Redis must share the database, the files and the secret', () => {
  assert.throws(
    () => readConfig({ DATA_DIR, REDIS_URL: 'redis://localhost' }),
    /REDIS_URL: also needs DATABASE_URL, S3_URL, SECRET/,
  );
});

test('the secret is made once, for its owner alone', () => {
  assert.equal(readConfig({ DATA_DIR }).secret, readConfig({ DATA_DIR }).secret);
  assert.equal(fs.statSync(path.join(DATA_DIR, 'secret')).mode & 0o077, 0);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { readConfig } from '../../config.js';
import { createFiles } from '../../services/files.js';
import { photo, purgeInProcess, storedFiles } from '../../test/leaving.js';
import { apiClient, peopleOn } from '../../test/remote-people.js';
import { eventually, startServer } from '../../test/server-process.js';
import { emptyStorage } from '../../test/storage.js';
import { bytesFound } from '../../test/temp-folder.js';

const storage = await emptyStorage();
const server = await startServer({ env: storage });
after(() => server.stop());
const make = peopleOn(server);
const files = createFiles(readConfig(storage));

for (const step of ['before the commit', 'among the files', 'before the scrub']) {
  test(`a purge killed ${step} is finished by the next server, unasked`, async () => {
    const hirer = await make.hirer();
    const pro = await make.pro({ name: 'Zarqwen Devi' });
    for (const kind of ['avatar', 'gallery', 'gallery']) await pro.upload(kind, await photo());
    await make.hire(hirer, pro);
    await pro.post('/me/deletion');
    await server.stop();

    assert.deepEqual(await purgeInProcess(storage, step), [null, 'SIGKILL']);

    await server.start();
    const health = () => apiClient(server.url).get('/health');
    await eventually(async () => (await health()).overduePurges === 0, 'the purge');
    assert.deepEqual(await storedFiles(files), []);
    assert.deepEqual(bytesFound(storage.DATA_DIR, ['Zarqwen', pro.phone]), []);
    assert.equal((await hirer.get('/hires')).items[0].pro.name, 'Former user');
    assert.notEqual((await make.signIn(pro.contact)).id, pro.id);
  });
}

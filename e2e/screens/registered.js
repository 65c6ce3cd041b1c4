import fs from 'node:fs';
import vm from 'node:vm';
import { inRoot } from '../../scripts/shell.js';

const AREAS = inRoot('frontend', 'app', 'screens');

/** An area's routes. Node cannot load their components, so each import becomes an empty variable. */
function routesOf(area) {
  const source = fs.readFileSync(`${AREAS}/${area}/routes.js`, 'utf8');
  return vm.runInNewContext(
    source.replace(/import \{([^}]+?),?\s*\} from .*/g, 'let $1;').replace('export default', ';'),
  );
}

const ROUTES = fs
  .readdirSync(AREAS)
  .filter((area) => fs.existsSync(`${AREAS}/${area}/routes.js`))
  .flatMap(routesOf);

export const SCREEN_NAMES = ROUTES.map(({ name }) => name);

/** A screen's address under /app/. Params that its path does not name go in the query. */
export function addressOf(screen, params = {}) {
  const query = new URLSearchParams(params);
  const path = ROUTES.find(({ name }) => name === screen).path.replace(/:(\w+)\??/g, (_part, name) => {
    query.delete(name);
    return params[name];
  });
  return { path, query: String(query) };
}

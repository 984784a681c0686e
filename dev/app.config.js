/** The app's own config, with each of its paths made to start one folder up. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export default ({ projectRoot }) =>
  JSON.parse(readFileSync(join(projectRoot, '../app.json'), 'utf8').replaceAll('"./', '"../'));

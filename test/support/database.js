/** Throwaway databases beside the development one, which tests never touch. */
import { randomBytes } from 'node:crypto';
import {
  administer,
  createDatabase,
  postgresAdvice,
  queryOnce,
  urlOfDatabase,
} from '../../dev/server/postgres.js';

/** Makes an empty database. `query` resolves to the driver's result, with `rows` and `rowCount`. */
export async function createTestDatabase() {
  const name = `hearthday_test_${randomBytes(8).toString('hex')}`;
  try {
    await createDatabase(name);
  } catch (error) {
    throw new Error(`These tests need a database. ${postgresAdvice(error)}`);
  }
  const url = urlOfDatabase(name);
  return {
    name,
    url,
    query: (text, values) => queryOnce(url, text, values),
    drop: () => administer(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}

/** The PostgreSQL server that development and tests use. */
import pg from 'pg';
import { reasonOf } from '../../server/logging.js';

const NO_SUCH_DATABASE = '3D000';

export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/hearthday';

/** The address of another database on the same server. */
export function urlOfDatabase(name) {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs one query on a connection of its own. */
export async function queryOnce(connectionString, text, values) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Runs a query about other databases, from the maintenance one. */
export const administer = (text, values) => queryOnce(urlOfDatabase('postgres'), text, values);

export const createDatabase = (name) =>
  administer(`CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);

/** Creates the development database if it is missing. */
export async function ensureDevelopmentDatabase() {
  try {
    await queryOnce(DATABASE_URL, 'SELECT 1');
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    await createDatabase(new pg.Client(DATABASE_URL).database);
  }
}

/** One line on why PostgreSQL couldn't be used, and what to set. */
export const postgresAdvice = (error) =>
  `Can't use PostgreSQL (${reasonOf(error)}). ` +
  'Start it, or set DATABASE_URL to postgres://user:password@host:5432/hearthday.';

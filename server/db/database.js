/** The connection pool and its transactions. */
import pg from 'pg';
import { Refusal } from '../refusal.js';
import { connectionOptions } from './connection.js';

// The SQLSTATE classes for a database that is unreachable, read-only, closed, busy or stopping.
const PASSING_TROUBLE = /^(08|25|28|3D|40|53|55|57|58)/;

// A device gives an edit up after five 500s, so trouble that passes must be a 503.
function rethrow(error) {
  const isOurFault = error instanceof pg.DatabaseError && !PASSING_TROUBLE.test(error.code);
  throw isOurFault ? error : new Refusal('unavailable', { cause: error });
}

function queriesOn(connection) {
  const run = (statement) => connection.query(statement).catch(rethrow);
  return {
    run,
    rows: async (statement) => (await run(statement)).rows,
    row: async (statement) => (await run(statement)).rows[0],
  };
}

/** Opens a pool. It and its transactions offer `run`, `rows` and `row`. */
export function openDatabase(databaseUrl, log) {
  const pool = new pg.Pool(connectionOptions(databaseUrl));
  const warn = (err) => log.warn({ err }, 'lost a database connection');
  // The pool reports only for idle connections, and an unheard error would end the process.
  pool.on('error', warn);
  pool.on('acquire', (client) => client.on('error', warn));
  pool.on('release', (_error, client) => client.off('error', warn));

  async function transaction(work) {
    const client = await pool.connect().catch(rethrow);
    const tx = queriesOn(client);
    try {
      await tx.run('BEGIN');
      const result = await work(tx);
      await tx.run('COMMIT');
      client.release();
      return result;
    } catch (error) {
      // Releasing with an error closes the connection, which rolls back too.
      await tx.run('ROLLBACK').then(() => client.release(), client.release);
      throw error;
    }
  }

  return { ...queriesOn(pool), transaction, close: () => pool.end() };
}

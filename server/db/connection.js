/** How the server connects to PostgreSQL. */
import pg from 'pg';

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

/** Options under which neither a silent database nor a frozen server holds anyone up for long. */
export const connectionOptions = (databaseUrl) => ({
  connectionString: databaseUrl,
  application_name: 'hearthday',
  types,
  keepAlive: true,
  connectionTimeoutMillis: 8_000,
  statement_timeout: 8_000,
  query_timeout: 9_000,
  idle_in_transaction_session_timeout: 10_000,
});

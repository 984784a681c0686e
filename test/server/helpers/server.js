/** Servers for all the tests of one file, and the passing of time on them. */
import { after } from 'node:test';
import { startServerOn, startSharingServer } from '../../support/sharingServer.js';

export async function serverForFile() {
  const server = await startSharingServer({ unlimited: true });
  after(server.stop);
  return server;
}

/** Two server processes on one database. */
export async function twoServersForFile(options = { unlimited: true }) {
  const first = await startSharingServer(options);
  const second = await startServerOn(first.database, options);
  after(() => second.stop().then(first.stop));
  return [first, second];
}

/** Lets `interval` pass for the rows of `table` that have one column's value. */
export function age(server, table, where, interval) {
  const [[column, value]] = Object.entries(where);
  const text = `UPDATE ${table} SET expires_at = expires_at - $1::interval WHERE ${column} = $2`;
  return server.query(text, [interval, value]);
}

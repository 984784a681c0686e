/** Keeps one connection listening to what every server announces. */
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { EVENT_CHANNEL } from '../store/events.js';
import { connectionOptions } from './connection.js';

const RETRY_MS = 500;
const PROBE_MS = 10_000;

/**
 * Calls `onEvent` for each announcement, and `onListening` whenever it has connected, since what
 * was announced before is lost. Resolves, once it listens, to the function that stops it.
 */
export async function listenForEvents(databaseUrl, { onEvent, onListening, log }) {
  const stopped = new AbortController();

  async function listenUntilLost(onConnected) {
    const client = new pg.Client(connectionOptions(databaseUrl));
    const lost = new AbortController();
    const signal = AbortSignal.any([stopped.signal, lost.signal]);
    client.on('error', (error) => lost.abort(error));
    client.on('notification', ({ payload }) => deliver(payload));
    try {
      await client.connect();
      await client.query(`LISTEN ${EVENT_CHANNEL}`);
      onConnected();
      onListening();
      // A connection that only listens would never notice a peer that vanished.
      while (await pause(PROBE_MS, signal)) await client.query('SELECT 1');
      lost.signal.throwIfAborted();
    } catch (err) {
      log.warn({ err }, 'lost the connection that listens for changes');
    } finally {
      await client.end();
    }
  }

  function deliver(payload) {
    try {
      onEvent(JSON.parse(payload));
    } catch (err) {
      log.error({ err }, 'could not pass an event on');
    }
  }

  async function keepListening(onConnected) {
    do await listenUntilLost(onConnected);
    while (await pause(RETRY_MS, stopped.signal));
  }

  let listening;
  await new Promise((resolve) => (listening = keepListening(resolve)));
  return () => {
    stopped.abort();
    return listening;
  };
}

/** Waits, and tells whether it got to the end before `signal` aborted. */
const pause = (ms, signal) => sleep(ms, true, { signal }).catch(() => false);

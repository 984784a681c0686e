/** The work that runs beside requests, from the server's start to its close. */
import { listenForEvents } from './db/listener.js';
import { reportRefusal } from './http/errors.js';
import { deleteExpired } from './store/expiry.js';

const CLEAN_UP_MS = 10 * 60_000;

/** Starts listening and cleaning up, and returns the function that stops both. */
export async function startBackgroundWork({ db, hub, log }, databaseUrl) {
  const stopListening = await listenForEvents(databaseUrl, {
    onEvent: hub.dispatch,
    onListening: hub.catchUp,
    log,
  });
  const cleanUp = () => deleteExpired(db).catch((error) => reportRefusal(error, log));
  let cleaning = cleanUp();
  const timer = setInterval(() => (cleaning = cleaning.then(cleanUp)), CLEAN_UP_MS);

  return async () => {
    clearInterval(timer);
    await Promise.all([stopListening(), cleaning]);
  };
}

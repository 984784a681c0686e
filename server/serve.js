/** Runs a built server for as long as its process lives. */

const GRACE_MS = 10_000;

/** Listens and returns the address. On SIGINT or SIGTERM, requests under way get to finish. */
export async function serve(app, { host, port }) {
  async function shutDown(signal) {
    app.log.info({ signal }, 'shutting down');
    // A connection that was busy at the signal would otherwise be kept alive after its reply.
    app.server.keepAliveTimeout = 1;
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    await app.close();
  }
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);

  try {
    return await app.listen({ host, port });
  } catch (error) {
    await app.close();
    throw error;
  }
}

/** What a load balancer asks. */
export async function healthRoutes(app) {
  app.get('/health', { logLevel: 'warn' }, async () => {
    await app.db.run('SELECT 1');
    return { status: 'ok' };
  });
}

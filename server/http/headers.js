/** The headers of every reply, and what browsers on other origins may do. */
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';

export const replyHeaders = () => ({ 'Cache-Control': 'no-store', 'X-Server-Time': Date.now() });

export async function addHeaders(app, allowedOrigins) {
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.headers(replyHeaders());
    done();
  });
  await app.register(helmet);
  await app.register(cors, {
    origin: allowedOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['X-Server-Time', 'Retry-After'],
    maxAge: 7_200,
  });
}

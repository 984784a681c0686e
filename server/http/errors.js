/** Turns whatever went wrong into the API's error. */
import { STATUS_CODES } from 'node:http';
import { Refusal } from '../refusal.js';
import { replyHeaders } from './headers.js';

const bodyOf = ({ code, message }) => ({ error: code, message });

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large');
  if (error.statusCode < 500) return new Refusal('invalid');
  return new Refusal('internal', { cause: error });
}

/** The refusal that answers `error`, logged if the trouble is on the server's side. */
export function reportRefusal(error, log) {
  const refusal = asRefusal(error);
  if (refusal.status >= 500) log.error({ err: refusal.cause }, refusal.message);
  return refusal;
}

/** Answers a request that failed, in a route or before it found one. */
export function sendError(error, request, reply) {
  const refusal = reportRefusal(error, request.log);
  if (refusal.retryAfter) reply.header('Retry-After', refusal.retryAfter);
  reply.code(refusal.status).headers(replyHeaders()).send(bodyOf(refusal));
}

/** Answers bytes that never became a request. */
export function sendClientError(error, socket) {
  // A timeout or a reset gets no answer: a device would take a 4xx for a verdict on its edit.
  if (!error.code?.startsWith('HPE_') || !socket.writable) return socket.destroy();
  const refusal = new Refusal(error.code === 'HPE_HEADER_OVERFLOW' ? 'too_large' : 'invalid');
  const headers = { ...replyHeaders(), 'Content-Type': 'application/json', Connection: 'close' };
  const lines = [
    `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}`,
    ...Object.entries(headers).map(([name, value]) => `${name}: ${value}`),
    '',
    JSON.stringify(bodyOf(refusal)),
  ];
  return socket.end(lines.join('\r\n'), () => socket.destroy());
}

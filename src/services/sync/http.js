/** Sends an HTTP request with a timeout, and validates that the response came from this API. */
import { ERROR_STATUS } from '@hearthday/protocol';
import * as v from 'valibot';
import { Refusal } from '../../utils/refusal';
import { ApiError } from './apiError';

export const REQUEST_TIMEOUT_MS = 10_000;

const errorSchema = v.object({ error: v.string() });

export const safeParseJson = (schema, text) =>
  v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);

function getErrorReason({ status, text }) {
  const { success, output } = safeParseJson(errorSchema, text);
  if (!success || status < 400) return 'unreachable';
  return Object.hasOwn(ERROR_STATUS, output.error) ? output.error : 'unknown';
}

/** Returns the body parsed with `schema`, where a 204 body is null. Otherwise throws `ApiError`. */
export function parseResponse(response, schema = v.null()) {
  const { status, text, serverTime, retryAfterMs } = response;
  // The API always sets X-Server-Time. A response without it is from a proxy or a captive portal.
  if (serverTime === null) throw new ApiError('unreachable', { status, retryAfterMs });
  const body = safeParseJson(schema, status === 204 ? 'null' : text);
  if (status < 300 && body.success) return body.output;
  throw new ApiError(getErrorReason(response), { status, retryAfterMs });
}

/** Returns `sendRequest({method, path, body, token})`, whose result is input to `parseResponse`. */
export function createRequestSender({ apiUrl, transport, clock }) {
  async function fetchResponse({ method, path, body, token }, signal) {
    const sentAt = clock.now();
    const response = await transport.fetch(apiUrl + path, {
      method,
      signal,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    return {
      sentAt,
      receivedAt: clock.now(),
      status: response.status,
      serverTime: Number(response.headers.get('X-Server-Time')) || null,
      retryAfterMs: Number(response.headers.get('Retry-After')) * 1000 || 0,
      text: await response.text(),
    };
  }

  return async function sendRequest(request) {
    if (!apiUrl) throw new Refusal('sync.noServer');
    const abortController = new AbortController();
    const cancelTimeout = clock.after(REQUEST_TIMEOUT_MS, () => abortController.abort());
    try {
      return await fetchResponse(request, abortController.signal);
    } catch (cause) {
      throw new ApiError('unreachable', { cause });
    } finally {
      cancelTimeout();
    }
  };
}

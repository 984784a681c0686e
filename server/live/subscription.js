/** One member's socket on one timetable. */
import { reportRefusal } from '../http/errors.js';
import { findSessionAccess } from '../store/sessions.js';
import { refuseSocket } from './sockets.js';

export class Subscription {
  #app;
  #socket;
  #member;
  /** The latest revision that the socket was told of; null until it is ready. */
  #revision = null;
  #earlyEvents = [];
  #lastPongAt = performance.now();

  /** `member` is `{sessionId, userId, timetableId}`. */
  constructor(app, socket, member) {
    this.#app = app;
    this.#socket = socket;
    this.#member = member;
  }

  /** Says "ready" to a member, and closes on anyone else. */
  async start() {
    const revision = await this.#checkAccess();
    if (revision === null) return;
    this.#revision = revision;
    this.#send({ type: 'ready', revision });
    for (const event of this.#earlyEvents.splice(0)) this.onTimetableEvent(event);

    const heartbeat = setInterval(() => this.#beat(), this.#app.socketTimes.heartbeatMs);
    this.#socket.on('close', () => clearInterval(heartbeat));
    this.#socket.on('pong', () => (this.#lastPongAt = performance.now()));
  }

  onTimetableEvent(event) {
    const { type, revision, slotId, memberIds } = event;
    if (this.#revision === null) {
      this.#earlyEvents.push(event);
    } else if (revision > this.#revision) {
      this.#revision = revision;
      const isOut = memberIds && !memberIds.includes(this.#member.userId);
      if (isOut) refuseSocket(this.#socket, 'timetable_not_found');
      else this.#send({ type, revision, slotId });
    }
  }

  onSignOut({ sessionId }) {
    if (!sessionId || sessionId === this.#member.sessionId) {
      refuseSocket(this.#socket, 'signed_out');
    }
  }

  /** Makes up for events that the server may have missed. */
  async catchUp() {
    const revision = await this.#recheckAccess();
    if (revision !== null) this.onTimetableEvent({ type: 'timetable-changed', revision });
  }

  // A heartbeat reads the database, so it never vouches for a stale copy.
  async #beat() {
    if (performance.now() - this.#lastPongAt > this.#app.socketTimes.silenceMs) {
      this.#socket.terminate();
      return;
    }
    this.#socket.ping();
    const revision = await this.#recheckAccess();
    if (revision === null) return;
    this.#send({ type: 'heartbeat', revision: Math.max(revision, this.#revision) });
  }

  /** The stored revision, or null once the socket is closed, which losing access does. */
  async #checkAccess() {
    const { sessionId, timetableId } = this.#member;
    const access = await findSessionAccess(this.#app.db, sessionId, timetableId);
    if (!access) refuseSocket(this.#socket, 'signed_out');
    else if (access.revision === null) refuseSocket(this.#socket, 'timetable_not_found');
    return this.#socket.readyState === this.#socket.OPEN ? access.revision : null;
  }

  /** Like `#checkAccess`, but an outage leaves the socket open for the next heartbeat to retry. */
  #recheckAccess() {
    return this.#checkAccess().catch((error) => {
      reportRefusal(error, this.#app.log);
      return null;
    });
  }

  #send(message) {
    this.#socket.send(JSON.stringify(message));
  }
}

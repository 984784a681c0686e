/** Passes what any server announces on to this server's sockets. */
import { MAX_SOCKETS_PER_ACCOUNT } from '../limits.js';
import { Refusal } from '../refusal.js';
import { Subscription } from './subscription.js';

export function createHub(app) {
  const byTimetable = createGroups();
  const byUser = createGroups();

  return {
    /** A socket hears events before its access is checked, so that none slips in between. */
    async subscribe(socket, member) {
      if (socket.readyState !== socket.OPEN) return;
      if (byUser.get(member.userId).size >= MAX_SOCKETS_PER_ACCOUNT) throw new Refusal('slow_down');
      const subscription = new Subscription(app, socket, member);
      socket.on('close', byTimetable.add(member.timetableId, subscription));
      socket.on('close', byUser.add(member.userId, subscription));
      await subscription.start();
    },

    dispatch(event) {
      if (event.type === 'signed-out') {
        for (const each of byUser.get(event.userId)) each.onSignOut(event);
      } else {
        for (const each of byTimetable.get(event.timetableId)) each.onTimetableEvent(event);
      }
    },

    catchUp() {
      for (const each of byTimetable.all()) each.catchUp();
    },
  };
}

/** Sets by key. `add` returns the function that undoes it. */
function createGroups() {
  const groups = new Map();
  return {
    get: (key) => groups.get(key) ?? new Set(),
    all: () => [...groups.values()].flatMap((group) => [...group]),
    add(key, item) {
      const group = groups.get(key) ?? new Set();
      groups.set(key, group.add(item));
      return () => {
        group.delete(item);
        if (group.size === 0) groups.delete(key);
      };
    },
  };
}

import { MAX_MEMBERS, MAX_OWNED_TIMETABLES, MAX_SLOTS } from '@hearthday/protocol';

export const sync = {
  noServer: 'This build of the app has no sharing server, so timetables stay on this device.',
  queueFull:
    'Too many changes are waiting. Connect to send them, or answer this timetable’s notices, then try again.',
  invalidInput: '{{message}}',

  refusals: {
    unreachable:
      'This needs a connection, and the server can’t be reached. Try again when you’re online.',
    unknown: 'The server turned this down. Update the app and try again.',
    invalid: 'The server couldn’t accept this. Check it and try again.',
    signed_out: 'Sign in to carry on sharing.',
    code_rejected: 'That code is wrong or has expired. Check it, or ask for a new one.',
    owner_only: 'Only the person who shared this timetable can do that.',
    not_found: 'The server doesn’t know this request. Update the app and try again.',
    timetable_not_found: 'This timetable was deleted or is no longer shared with you.',
    invite_unknown: 'No invite has this code. Check it, or ask for a new one.',
    invite_used: 'Someone has already used this code. Ask for a new one.',
    invite_expired: 'This code has expired. Ask for a new one.',
    id_taken: 'Someone else already shares the original. Try again to share your own copy.',
    too_many_timetables: `You can share up to ${MAX_OWNED_TIMETABLES} timetables. Delete one to make room.`,
    too_many_slots: `A timetable holds up to ${MAX_SLOTS} slots. Delete some to make room.`,
    timetable_full: `This timetable already has ${MAX_MEMBERS} members. One has to leave before another can join.`,
    owner_cannot_leave:
      'You shared this timetable, so you can’t leave it. You can delete it instead.',
    too_large: 'This is too much to send at once. Shorten or delete some slots and try again.',
    slow_down_one: 'That’s too many tries for now. Try again in a minute.',
    slow_down_other: 'That’s too many tries for now. Try again in {{count}} minutes.',
    internal: 'Something went wrong on the server. Try again in a moment.',
    mail_unavailable: 'The email couldn’t be sent. Try again in a few minutes.',
    unavailable: 'The server isn’t available just now. Try again in a few minutes.',
  },

  you: 'You',
  someone: 'Someone',
  slot: '{{subject}} on {{day}}',
  notSet: 'not set',
  value: '{{field}} {{value}}',
  fields: {
    pickupTime: 'pickup',
    pickupBy: 'picked up by',
    weekday: 'day',
    times: 'time',
    place: 'place',
    subject: 'subject',
    kind: 'kind',
  },
  kinds: { school: 'school', lesson: 'lesson', tutoring: 'tutoring' },

  change: {
    title: '{{name}}’s timetable',
    added: '{{editor}} added {{slot}}: {{details}}',
    restored: '{{editor}} put back {{slot}}: {{details}}',
    deleted: '{{editor}} deleted {{slot}}',
    changed: '{{editor}} changed {{slot}}: {{details}}',
    fromTo: '{{field}} {{before}} → {{after}}',
  },

  conflict: {
    title: 'Your change to {{slot}} wasn’t kept',
    sameTitle: '{{slot}} already has your change',
    same: '{{editor}} saved the same.',
    changed: '{{editor}} changed it since.\nNow: {{serverValues}}\nYours: {{localValues}}',
    deleted: '{{editor}} deleted it.\nYours: {{localValues}}',
    deletion: 'deleted',
    useMine: 'Use mine',
  },
  rejected: {
    title: 'Your change to {{slot}} wasn’t shared',
    message: '{{reason}}\nYours: {{localValues}}',
  },
  removed: {
    title: '{{name}}’s timetable is no longer shared with you',
    message: 'It was deleted, or you are no longer a member. Ask for a new invite to get it back.',
    rejoinedTitle: '{{name}}’s timetable is shared with you again',
    rejoined: 'You were out of it for a while.',
  },
  unappliedEdits: {
    heading_one: 'This change of yours hadn’t gone through:',
    heading_other: 'These {{count}} changes of yours hadn’t gone through:',
    line: '{{slot}}: {{localValues}}',
  },
  unshared: {
    title: '{{name}}’s timetable is no longer shared',
    message: 'It has gone from the server, but it’s safe on this device. You can share it again.',
  },
  uploadRejected: {
    title: '{{name}}’s timetable couldn’t be shared',
    message: '{{reason}} It’s safe on this device.',
  },
};

/** A notification's id: its item, its instant and its text, so a change to any replaces it. */

/** FNV-1a, 32 bits. */
function hashOf(text) {
  let hash = 0x811c9dc5;
  for (const character of text) hash = Math.imul(hash ^ character.codePointAt(0), 0x01000193);
  return (hash >>> 0).toString(36);
}

export const notificationId = (itemId, at, { title, body }) =>
  [itemId, at, hashOf(`${title}\n${body}`)].join('_');

export const instantIn = (id) => Number(id.split('_')[1]);

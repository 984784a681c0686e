/** One line from those parts that are there: "Mia · 16:00 · Room 4". */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');

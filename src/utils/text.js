/** Comparing and searching what users typed. */
const collator = new Intl.Collator(undefined, { numeric: true });

export const compareText = (a, b) => collator.compare(a, b);

/** Text without its case, accents or extra spaces, so that "zoe" finds "Zoë". */
export const searchKey = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

import { useDeferredValue, useMemo, useState } from 'react';
import { memoizePerRecord } from '../utils/memoize';
import { searchKey } from '../utils/text';

const searchKeyOf = memoizePerRecord((entry, textOf) => searchKey(textOf(entry)));

/** Narrows `entries` to those whose text has every word typed. Declare `textOf` outside render. */
export function useSearch(entries, textOf) {
  const [query, setQuery] = useState('');
  const wanted = searchKey(useDeferredValue(query));

  const matches = useMemo(() => {
    if (wanted === '') return entries;
    const words = wanted.split(' ');
    return entries.filter((entry) =>
      words.every((word) => searchKeyOf(entry, textOf).includes(word)),
    );
  }, [entries, textOf, wanted]);

  return { query, setQuery, matches };
}

import { useEffect, useMemo, useState } from 'react';
import { memoizePerRecord } from '../utils/memoize';
import { searchKey } from '../utils/text';

const INDEX_DELAY_MS = 200;

const getSearchKey = memoizePerRecord((entry, getText) => searchKey(getText(entry)));

/** Filters `entries` to those whose text has every word of `query`. `getText` must be stable. */
export function useSearch(entries, getText) {
  const [query, setQuery] = useState('');
  const normalizedQuery = searchKey(query);

  // Caches every entry's key after the list is painted, so that the first keystroke only filters.
  useEffect(() => {
    const indexEntries = () => entries.forEach((entry) => getSearchKey(entry, getText));
    const timer = setTimeout(indexEntries, INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [entries, getText]);

  const matches = useMemo(() => {
    if (normalizedQuery === '') return entries;
    const words = normalizedQuery.split(' ');
    return entries.filter((entry) =>
      words.every((word) => getSearchKey(entry, getText).includes(word)),
    );
  }, [entries, getText, normalizedQuery]);

  return { query, setQuery, matches };
}

import { useMemo } from 'react';
import { compareText } from '../utils/text';
import { useRecords } from './useHousehold';

/** Returns the records of `kind`, sorted by their `name` field. */
export function useRecordsByName(kind) {
  const records = useRecords(kind);
  return useMemo(() => [...records].sort((a, b) => compareText(a.name, b.name)), [records]);
}

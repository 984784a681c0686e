import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { SCHEMAS } from '../rules/schemas';
import { useForm } from './useForm';
import { useServices } from './useServices';

/**
 * The form that edits the `item` of `kind` named by the route's `?id=`, or adds one starting from
 * `blank`. A module with rules of its own hands in `service`: `{add, update, remove}`.
 */
export function useItemForm({ kind, blank, service, ...options }) {
  const { records, items } = useServices();
  const { id } = useLocalSearchParams();
  const [item] = useState(() => records.getState()[kind].find((record) => record.id === id));

  const { add, update, remove } = {
    add: (fields) => items.add(kind, fields),
    update: (itemId, fields) => items.update(kind, itemId, fields),
    remove: (itemId) => items.remove(kind, itemId),
    ...service,
  };

  const form = useForm({
    schema: SCHEMAS[kind].form,
    initial: { ...blank, ...item },
    save: (fields) => (item ? update(id, fields) : add(fields)),
    remove: item && (() => remove(id)),
    ...options,
  });

  return { ...form, item, missing: Boolean(id) && !item };
}

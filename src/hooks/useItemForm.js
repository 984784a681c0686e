import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { SCHEMAS } from '../rules/schemas';
import { useForm } from './useForm';
import { useServices } from './useServices';

/**
 * `useForm` for the record of `kind` whose id is the route's `id` parameter, or for a new record
 * with the values `blank`. `service` overrides any of `{add, update, remove}`. `onAdded(id)`
 * replaces the back navigation after a new record is saved.
 */
export function useItemForm({ kind, blank, service, onAdded, ...options }) {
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
    onSaved: item ? undefined : onAdded,
    ...options,
  });

  return { ...form, item, missing: Boolean(id) && !item };
}

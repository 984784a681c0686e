import * as v from 'valibot';
import { wordIssue } from '../../i18n/errors';
import { Refusal } from '../../utils/refusal';

/** Parses `values` with the object `schema`. Throws a `Refusal` for the first invalid field. */
export function parseInput(schema, values) {
  const { success, output, issues } = v.safeParse(schema, values, { abortEarly: true });
  if (success) return output;
  const [issue] = issues;
  throw new Refusal('sync.invalidInput', { field: issue.path?.[0].key, message: wordIssue(issue) });
}

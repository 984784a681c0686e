/** Records and households for tests of the pure rules. */
import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { wordIssue } from '../../src/i18n/errors';
import { SCHEMAS } from '../../src/rules/schemas';

export const recordOf = (kind, fields) =>
  v.parse(SCHEMAS[kind].record, kind === 'settings' ? fields : { id: randomUUID(), ...fields });

/** A household from `{kind: [fields]}`. */
export const householdOf = (fieldsByKind) =>
  Object.fromEntries(
    Object.keys(SCHEMAS).map((kind) => [
      kind,
      (fieldsByKind[kind] ?? []).map((fields) => recordOf(kind, fields)),
    ]),
  );

/** What a form would show for `values`: the error's words under each field. */
export function formErrors(schema, values) {
  const { issues = [] } = v.safeParse(schema, values, { abortPipeEarly: true });
  return Object.fromEntries(issues.map((issue) => [issue.path[0].key, wordIssue(issue)]));
}

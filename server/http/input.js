/** Reads JSON bodies, and checks each part of a request against its route's schema. */
import { isUtf8 } from 'node:buffer';
import * as v from 'valibot';
import { Refusal } from '../refusal.js';

export function addInputChecks(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, body, done) => {
    // Many clients name the type on every call, also on those without a body.
    if (body.length === 0) done(null, undefined);
    else if (isUtf8(body)) parseJson(request, body.toString(), done);
    else done(new Refusal('invalid', { message: 'The body is not UTF-8.' }));
  });
  app.setValidatorCompiler(validatorFor);
}

function validatorFor({ schema, httpPart }) {
  return (input) => {
    const { success, output, issues } = v.safeParse(schema, input, { abortEarly: true });
    if (success) return { value: output };
    return { error: new Refusal('invalid', { message: describe(issues[0], httpPart) }) };
  };
}

function describe(issue, httpPart) {
  const field = v.getDotPath(issue) ?? httpPart;
  if (issue.input === undefined) return `"${field}" is missing.`;
  // The protocol's messages are one-word codes. Valibot's own repeat the input, so they stay here.
  const reason = /^\w+$/.test(issue.message) ? issue.message : `expected ${issue.expected}`;
  return `"${field}" is not valid: ${reason}.`;
}

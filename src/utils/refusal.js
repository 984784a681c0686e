/**
 * An expected "no" that the user is told in words. `code` is the key of those words and `details`
 * fills them; `details.field` puts them under that field of a form.
 */
export class Refusal extends Error {
  constructor(code, { cause, ...details } = {}) {
    super(code, { cause });
    this.name = 'Refusal';
    this.code = code;
    this.details = details;
  }
}

/** The user backed out, so the action stops and there is nothing to tell them. */
export class Cancelled extends Error {
  name = 'Cancelled';
}

/** What a person types to sign in. */
import * as v from 'valibot';
import { requiredLine, typedCodeSchema } from './fields.js';

export const emailSchema = v.pipe(
  v.string('required'),
  v.trim(),
  v.nonEmpty('required'),
  v.maxLength(254, 'badEmail'),
  v.toLowerCase(),
  v.rfcEmail('badEmail'),
);

export const signInCodeSchema = v.pipe(typedCodeSchema, v.regex(/^\d{8}$/, 'badSignInCode'));

export const displayNameSchema = requiredLine(40);

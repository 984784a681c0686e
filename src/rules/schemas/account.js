import { displayNameSchema } from '@hearthday/protocol';
import * as v from 'valibot';

export const displayNameFormSchema = v.object({ name: displayNameSchema });

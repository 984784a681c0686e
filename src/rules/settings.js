import * as v from 'valibot';
import { SCHEMAS } from './schemas';

export const DEFAULT_SETTINGS = v.parse(SCHEMAS.settings.record, {});

export const settingsOf = (household) => household.settings[0] ?? DEFAULT_SETTINGS;

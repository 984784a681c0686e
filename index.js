/** The production entry. A store's `billing` and a `push` service are handed in here too. */
import { start } from './start';

start({ apiUrl: process.env.EXPO_PUBLIC_API_URL });

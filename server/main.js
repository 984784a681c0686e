/** The production entry point. */
import { buildServer } from './app.js';
import { reasonOf } from './logging.js';
import { serve } from './serve.js';
import { createSmtpMailer } from './services/mailer.js';
import { readSettings } from './settings.js';

try {
  const settings = readSettings(process.env);
  const app = await buildServer({ ...settings, mailer: createSmtpMailer(settings) });
  await serve(app, settings);
} catch (error) {
  console.error(`The server can't start: ${reasonOf(error)}.`);
  process.exitCode = 1;
}

/**
 * The mail interface, and its SMTP implementation.
 *
 * @typedef {object} Mailer
 * @property {(email: string, code: string) => Promise<void>} sendSignInCode
 *   Rejects if the mail wasn't accepted for delivery.
 */
import { SIGN_IN_CODE_MINUTES } from '@hearthday/protocol';
import { createTransport } from 'nodemailer';

// The app waits 10 s for an answer, and should hear "mail unavailable" before that.
const TIMEOUT_MS = 8_000;

/** @returns {Mailer} */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendSignInCode(email, code) {
      await transport.sendMail({
        from: mailFrom,
        to: { address: email },
        subject: 'Your Hearthday sign-in code',
        text: [
          `Your Hearthday sign-in code is ${code}.`,
          `It works once, within ${SIGN_IN_CODE_MINUTES} minutes. Don't share it with anyone.`,
          "If you didn't ask for it, you can ignore this mail.",
        ].join('\n\n'),
      });
    },
  };
}

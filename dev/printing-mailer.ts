import type { Mailer } from '../apps/server/src/accounts/mailer';

/** Stands in for the mail server. */
export const printingMailer: Mailer = {
  sendCode(email, code) {
    console.log(`\nSign-in code for ${email}: ${code}\n`);
    return Promise.resolve();
  },
};

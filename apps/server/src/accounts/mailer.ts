import { SIGN_IN_CODE } from '@coach/core/account/sign-in';
import { createTransport } from 'nodemailer';

export interface Mailer {
  sendCode(email: string, code: string): Promise<void>;
}

/** Nodemailer would wait for minutes, and she is watching a spinner. */
const TIME_LIMITS = {
  dnsTimeout: 5000,
  connectionTimeout: 5000,
  greetingTimeout: 5000,
  socketTimeout: 10_000,
};

const letter = (code: string): string =>
  [
    `Your sign-in code is ${code}`,
    `Type it into AI Women Fitness Coach within ${SIGN_IN_CODE.minutes} minutes. It works once.`,
    'If you did not ask for it, there is nothing to do. Never pass it on to anyone.',
  ].join('\n\n');

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({ url, ...TIME_LIMITS });
  return {
    async sendCode(email, code) {
      try {
        await transport.sendMail({
          from,
          to: email,
          subject: `${code} is your sign-in code`,
          text: letter(code),
        });
      } catch (error) {
        // This is logged, and a mail server's refusal quotes the address.
        throw new Error(`The mail server took no mail. ${String(error).replaceAll(email, '<address>')}`);
      }
    },
  };
}

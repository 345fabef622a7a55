import { EventEmitter, once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback } from './loopback';

interface Mail {
  to: string[];
  text: string;
}

export interface Inbox {
  /** For SMTP_URL. */
  url: string;
  unread: Mail[];
  /** The sign-in code in the oldest unread mail to this address, once there is one. */
  codeFor(email: string): Promise<string>;
  close(): Promise<void>;
}

/** A real SMTP server on loopback. */
export async function openInbox(): Promise<Inbox> {
  const unread: Mail[] = [];
  const arrivals = new EventEmitter();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ text = '' }) => {
        unread.push({ to: envelope.rcptTo.map(({ address }) => address), text });
        arrivals.emit('mail');
        done();
      }, done);
    },
  });

  async function codeFor(email: string): Promise<string> {
    const isHers = (mail: Mail): boolean => mail.to.includes(email);
    while (!unread.some(isHers)) await once(arrivals, 'mail');
    const [{ text }] = unread.splice(unread.findIndex(isHers), 1);
    const code = /\b\d{6}\b/.exec(text)?.[0];
    if (!code) throw new Error(`No code in: ${text}`);
    return code;
  }

  return {
    url: `smtp://${await listenOnLoopback(smtp.server)}`,
    unread,
    codeFor,
    close: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}

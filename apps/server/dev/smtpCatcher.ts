import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAX_MAIL_COUNT = 5000;

export interface CaughtMail {
  subject: string;
  text: string;
}

export interface SmtpCatcher {
  url: string;
  /** Newest first; for every recipient if `to` is omitted. */
  getMails(to?: string): CaughtMail[];
  close(): Promise<void>;
}

/** An SMTP server on an ephemeral loopback port that keeps mail in memory. */
export async function startSmtpCatcher(): Promise<SmtpCatcher> {
  let deliveries: { recipients: string[]; mail: CaughtMail }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        deliveries = [{ recipients, mail: { subject, text } }, ...deliveries].slice(
          0,
          MAX_MAIL_COUNT,
        );
        callback();
      }, callback);
    },
  });
  // A sender that disconnects abruptly must not end the process.
  smtpServer.on('error', () => undefined);
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  return {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    getMails: (to) =>
      deliveries
        .filter(({ recipients }) => !to || recipients.includes(to.trim().toLowerCase()))
        .map(({ mail }) => mail),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { SIGN_IN_CODE_LENGTH } from '@fernmile/contracts';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { ApiError } from '../../../apps/server/src/shared/ApiError';
import type { HttpServer } from '../../../apps/server/src/shared/context';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

interface InboxMessage {
  subject: string;
  text: string;
  code: string | null;
}

export interface Inbox {
  smtpUrl: string;
  findLatestMessage(email: string): InboxMessage | undefined;
  close(): Promise<void>;
}

/** A local SMTP server that prints each sign-in code and delivers nothing. */
export async function startInbox(): Promise<Inbox> {
  const messagesByEmail = new Map<string, InboxMessage>();

  function storeMessage(email: string, { subject = '', text = '' }: ParsedMail): void {
    const code = CODE_PATTERN.exec(text)?.[0] ?? null;
    messagesByEmail.set(email.toLowerCase(), { subject, text, code });
    console.log(code ? `Sign-in code for ${email}: ${code}` : `Mail to ${email}: ${subject}`);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((mail) => {
        for (const { address } of envelope.rcptTo) storeMessage(address, mail);
        callback();
      }, callback);
    },
  });
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    findLatestMessage: (email) => messagesByEmail.get(email.toLowerCase()),
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

/** Lets end-to-end tests on this computer read a code. The API also listens on the local network. */
export function registerInboxEndpoint(server: HttpServer, inbox: Inbox): void {
  server.get<{ Params: { email: string } }>(
    '/dev/inbox/:email',
    { schema: { hide: true } },
    (request) => {
      if (!LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? '')) {
        throw new ApiError('forbidden', 'The inbox answers only on the loopback interface');
      }
      const message = inbox.findLatestMessage(request.params.email);
      if (!message) throw new ApiError('not_found', `No message to ${request.params.email}`);
      return message;
    },
  );
}

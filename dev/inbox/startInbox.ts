import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { json, text as readText } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { z } from 'zod';

import { LOOPBACK_HOST, PORTS } from '@/dev/ports';

import type { InboxMessage } from './fetchInboxMessages';

const MAX_MESSAGE_COUNT = 200;
const smsSchema = z.object({ to: z.string(), text: z.string() });

/** Decodes a single-part message whose body is plain ASCII or Base64. */
function decodeMailBody(rawMessage: string): string {
  const bodyIndex = rawMessage.indexOf('\r\n\r\n');
  const isBase64 = /^content-transfer-encoding: base64/im.test(rawMessage.slice(0, bodyIndex));
  return Buffer.from(rawMessage.slice(bodyIndex).trim(), isBase64 ? 'base64' : 'utf8').toString();
}

/**
 * Starts an SMTP sink, an SMS route (`POST /sms`) and the list of what both received (`GET /messages`).
 * Returns the function that stops them.
 */
export async function startInbox(host: string): Promise<() => Promise<void>> {
  let messages: InboxMessage[] = [];
  const addMessage = (message: Omit<InboxMessage, 'code'>): void => {
    const code = /\b\d{6}\b/.exec(message.text)?.[0];
    messages = [{ ...message, code }, ...messages].slice(0, MAX_MESSAGE_COUNT);
  };

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (request.method === 'POST' && request.url === '/sms') {
      addMessage({ channel: 'sms', ...smsSchema.parse(await json(request)) });
      response.writeHead(204).end();
    } else if (request.url === '/messages') {
      response.writeHead(200, { 'content-type': 'application/json', 'access-control-allow-origin': '*' });
      response.end(JSON.stringify(messages, null, 2));
    } else {
      response.writeHead(404).end();
    }
  }

  const httpServer = createServer((request, response) => {
    handleRequest(request, response).catch((error: unknown) => response.writeHead(400).end(String(error)));
  });
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, reportResult) {
      readText(stream).then((rawMessage) => {
        addMessage({ channel: 'email', to: envelope.rcptTo[0].address, text: decodeMailBody(rawMessage) });
        reportResult();
      }, reportResult);
    },
  });
  smtpServer.on('error', (error) => console.warn(`SMTP sink: ${error.message}`));

  await once(httpServer.listen(PORTS.inbox, host), 'listening');
  await once(smtpServer.listen(PORTS.smtp, LOOPBACK_HOST), 'listening');
  return async () => {
    httpServer.close().closeAllConnections();
    await new Promise<void>((resolve) => smtpServer.close(resolve));
  };
}

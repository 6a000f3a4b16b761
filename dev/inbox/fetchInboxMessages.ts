import { LOOPBACK_HOST, PORTS } from '@/dev/ports';

export interface InboxMessage {
  channel: 'email' | 'sms';
  to: string;
  text: string;
  /** The six-digit sign-in code in `text`. */
  code: string | undefined;
}

/** Returns the e-mails and text messages that the local backend has sent, newest first. */
export async function fetchInboxMessages(host = LOOPBACK_HOST): Promise<InboxMessage[]> {
  const response = await fetch(`http://${host}:${PORTS.inbox}/messages`);
  return (await response.json()) as InboxMessage[];
}

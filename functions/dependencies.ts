import type { ReceiptVerifier } from './membership/receiptVerifier';

/** The server's side of the operator's media storage. */
export interface MediaRemover {
  /** Removes every video that `userId` uploaded. Must succeed when there is none, since it is retried. */
  removeUserMedia(userId: string): Promise<void>;
}

export interface SignInCodeSettings {
  /** HMAC key for stored codes, targets and caller addresses. */
  hashKey: string;
  /** A nodemailer connection URL, such as `smtps://user:password@host`. */
  smtpUrl: string;
  mailSender: string;
  /** Receives `POST { to, text }` with `smsRouteToken` as its bearer token. */
  smsRouteUrl: string;
  smsRouteToken: string;
}

/** What differs between production, development and tests. */
export interface ServerDependencies {
  /** The operator's IANA time zone, which bounds leaderboard periods, tasks and events. */
  timeZone: string;
  /** A function because the secrets in it are readable only by the sign-in endpoints. */
  getSignInCodeSettings(): SignInCodeSettings;
  /** Null refuses every receipt. */
  receiptVerifier: ReceiptVerifier | null;
  mediaRemover: MediaRemover | null;
}

import { setGlobalOptions } from 'firebase-functions/options';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';

const region = defineString('DEPLOY_REGION', { default: 'us-central1' });
const maxInstances = defineInt('MAX_INSTANCES', {
  default: 10,
  description: 'Instance limit of each function',
});
const timeZone = defineString('OPERATOR_TIME_ZONE', {
  description: 'IANA time zone of leaderboard periods, tasks and events, such as Asia/Shanghai',
});
const mailSender = defineString('MAIL_SENDER', { description: 'From address of sign-in e-mails' });
const smsRouteUrl = defineString('SMS_ROUTE_URL', { description: 'HTTPS endpoint that sends an SMS' });
const codeHashKey = defineSecret('CODE_HASH_KEY');
const smtpUrl = defineSecret('SMTP_URL');
const smsRouteToken = defineSecret('SMS_ROUTE_TOKEN');

setGlobalOptions({ region, maxInstances });

/** Throws a RangeError that names an unknown zone, which would otherwise make every period's dates invalid. */
function getTimeZone(): string {
  return new Intl.DateTimeFormat('en', { timeZone: timeZone.value() }).resolvedOptions().timeZone;
}

export const functions = createFunctions(
  () => ({
    timeZone: getTimeZone(),
    getSignInCodeSettings: () => ({
      hashKey: codeHashKey.value(),
      smtpUrl: smtpUrl.value(),
      mailSender: mailSender.value(),
      smsRouteUrl: smsRouteUrl.value(),
      smsRouteToken: smsRouteToken.value(),
    }),
    receiptVerifier: null,
    mediaRemover: null,
  }),
  [codeHashKey, smtpUrl, smsRouteToken],
);

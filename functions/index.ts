import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';

const region = defineString('DEPLOY_REGION', { default: 'us-central1' });
const timeZone = defineString('OPERATOR_TIME_ZONE', {
  description: 'IANA time zone of leaderboard periods, tasks and events, such as Asia/Shanghai',
});
const mailSender = defineString('MAIL_SENDER', { description: 'From address of sign-in e-mails' });
const smsRouteUrl = defineString('SMS_ROUTE_URL', { description: 'HTTPS endpoint that sends an SMS' });
const codeHashKey = defineSecret('CODE_HASH_KEY');
const smtpUrl = defineSecret('SMTP_URL');
const smsRouteToken = defineSecret('SMS_ROUTE_TOKEN');

setGlobalOptions({ region });

export const functions = createFunctions(
  () => ({
    timeZone: timeZone.value(),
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

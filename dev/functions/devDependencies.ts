import { createFakeReceiptVerifier } from '@/dev/billing/fakeStore';
import { getAdminFirestore } from '@/dev/getAdminFirestore';
import { LOOPBACK_HOST, PORTS } from '@/dev/ports';
import type { ServerDependencies } from '@/functions/dependencies';

export function createDevDependencies(): ServerDependencies {
  return {
    timeZone: 'UTC',
    getSignInCodeSettings: () => ({
      hashKey: 'development-hash-key',
      smtpUrl: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
      mailSender: 'Hopcade <sign-in@hopcade.test>',
      smsRouteUrl: `http://${LOOPBACK_HOST}:${PORTS.inbox}/sms`,
      smsRouteToken: 'development-sms-token',
    }),
    receiptVerifier: createFakeReceiptVerifier(getAdminFirestore),
    mediaRemover: null,
  };
}

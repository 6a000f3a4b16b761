import { createTransport } from 'nodemailer';

import englishText from '@/assets/locales/en/auth.json';
import chineseText from '@/assets/locales/zh-CN/auth.json';
import type { MessageLanguage } from '@/core/api/signInEndpoints';
import { isEmailTarget } from '@/core/auth/emailAddress';
import { CODE_LIFETIME_MIN } from '@/core/auth/signInCode';

import type { SignInCodeSettings } from '../dependencies';

const SEND_TIMEOUT_MS = 10_000;
const MESSAGES = { en: englishText.message, 'zh-CN': chineseText.message };

interface Message {
  to: string;
  subject: string;
  text: string;
}

async function sendMail({ smtpUrl, mailSender }: SignInCodeSettings, message: Message): Promise<void> {
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(SEND_TIMEOUT_MS));
  }
  await createTransport(url.href).sendMail({ ...message, from: mailSender, textEncoding: 'base64' });
}

async function sendSms(
  { smsRouteUrl, smsRouteToken }: SignInCodeSettings,
  { to, text }: Message,
): Promise<void> {
  const response = await fetch(smsRouteUrl, {
    method: 'POST',
    headers: { authorization: `Bearer ${smsRouteToken}`, 'content-type': 'application/json' },
    body: JSON.stringify({ to, text }),
    signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`The SMS route returned HTTP ${response.status}.`);
}

export function sendCode(
  settings: SignInCodeSettings,
  { target, code, language }: { target: string; code: string; language: MessageLanguage },
): Promise<void> {
  const { subject, body } = MESSAGES[language];
  const text = body.replace('{{code}}', code).replace('{{minutes}}', String(CODE_LIFETIME_MIN));
  const sendMessage = isEmailTarget(target) ? sendMail : sendSms;
  return sendMessage(settings, { to: target, subject, text });
}

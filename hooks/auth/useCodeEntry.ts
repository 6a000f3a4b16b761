import { useMutation } from '@tanstack/react-query';
import { useState, useSyncExternalStore } from 'react';

import { CODE_LENGTH, extractCodeDigits } from '@/core/auth/signInCode';
import { getResendDelaySec, requestCode, verifyCode } from '@/lib/auth/codeSignIn';

const COUNTDOWN_INTERVAL_MS = 250;

interface CodeEntry {
  code: string;
  /** Submits the code as soon as it is complete. */
  changeCode(text: string): void;
  submitCode(): void;
  resendCode(): void;
  resendDelaySec: number;
  isVerifying: boolean;
  isResending: boolean;
  wasResent: boolean;
  verificationError: Error | null;
  resendError: Error | null;
}

function subscribeToCountdown(onTick: () => void): () => void {
  const timer = setInterval(onTick, COUNTDOWN_INTERVAL_MS);
  return () => clearInterval(timer);
}

export function useCodeEntry(target: string): CodeEntry {
  const [code, setCode] = useState('');
  const resendDelaySec = useSyncExternalStore(subscribeToCountdown, () => getResendDelaySec(target));
  const verification = useMutation({ mutationFn: (digits: string) => verifyCode(target, digits) });
  const resend = useMutation({
    mutationFn: () => requestCode(target),
    onSuccess() {
      setCode('');
      verification.reset();
    },
  });

  const submitDigits = (digits: string): void => {
    if (digits.length !== CODE_LENGTH || verification.isPending) return;
    resend.reset();
    verification.mutate(digits);
  };

  return {
    code,
    changeCode(text) {
      const digits = extractCodeDigits(text);
      // An extra digit typed into a complete code must not spend one of its attempts.
      if (digits === code || digits.length > CODE_LENGTH || verification.isPending) return;
      setCode(digits);
      verification.reset();
      submitDigits(digits);
    },
    submitCode: () => submitDigits(code),
    resendCode: () => resend.mutate(),
    resendDelaySec,
    isVerifying: verification.isPending,
    isResending: resend.isPending,
    wasResent: resend.isSuccess,
    verificationError: verification.error,
    resendError: resend.error,
  };
}

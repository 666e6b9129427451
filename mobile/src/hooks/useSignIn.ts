import { CODE_RESEND_INTERVAL_MS, codeSchema, emailSchema } from '@elsesaid/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { hasErrorCode } from '../api/apiError';
import { requestCode, signInWithCode } from '../api/auth';
import { showToast } from '../store/toastStore';
import { describeSignInError, getRetryAfterMs } from './describeSignInError';
import { useCountdown } from './useCountdown';

interface SentCode {
  email: string;
  sentAt: number;
}

/** Validates the address and requests its code. */
export function useEmailForm(onCodeSent: (sentCode: SentCode) => void) {
  const [email, setEmail] = useState('');
  const [validationMessage, setValidationMessage] = useState<string | undefined>();
  const [lastSentCode, setLastSentCode] = useState<SentCode | null>(null);
  const [waitMs, startWait] = useCountdown();
  const request = useMutation({
    mutationFn: requestCode,
    onSuccess(_result, address) {
      const sentCode = { email: address, sentAt: Date.now() };
      setLastSentCode(sentCode);
      onCodeSent(sentCode);
    },
    onError: (error) => startWait(getRetryAfterMs(error)),
  });

  function changeEmail(text: string) {
    setEmail(text);
    setValidationMessage(undefined);
    startWait(0);
    if (request.isError) request.reset();
  }

  function submit() {
    if (request.isPending || waitMs > 0) return;
    const result = emailSchema.safeParse(email);
    if (!result.success) return setValidationMessage(result.error.issues[0]?.message);
    // The server would refuse a second code this soon, and the first is still valid.
    if (lastSentCode?.email === result.data && Date.now() < lastSentCode.sentAt + CODE_RESEND_INTERVAL_MS) {
      return onCodeSent(lastSentCode);
    }
    request.mutate(result.data);
  }

  return {
    email,
    changeEmail,
    validationMessage,
    problem: describeSignInError(request.error, waitMs),
    isWaiting: waitMs > 0,
    isSending: request.isPending,
    submit,
  };
}

/** Verifies the code as soon as it is complete, and requests a new one on demand. */
export function useCodeForm({ email, sentAt }: SentCode) {
  const [code, setCode] = useState('');
  const [validationMessage, setValidationMessage] = useState<string | undefined>();
  const [lockoutMs, startLockout] = useCountdown();
  const [resendWaitMs, startResendWait] = useCountdown(sentAt + CODE_RESEND_INTERVAL_MS);

  const verification = useMutation({
    mutationFn: (digits: string) => signInWithCode(email, digits),
    onError: (error) => startLockout(getRetryAfterMs(error)),
  });
  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onMutate: () => verification.reset(),
    onSuccess() {
      setCode('');
      startResendWait(CODE_RESEND_INTERVAL_MS);
      showToast({ message: 'New code sent' });
    },
    onError: (error) => startResendWait(getRetryAfterMs(error)),
  });
  // After a success the spinner stays until the Feed replaces the screen.
  const isVerifying = verification.isPending || verification.isSuccess;

  function submit(digits = code) {
    const result = codeSchema.safeParse(digits);
    if (!result.success) return setValidationMessage(result.error.issues[0]?.message);
    resend.reset();
    verification.mutate(result.data);
  }

  function changeCode(digits: string) {
    if (isVerifying || lockoutMs > 0) return;
    setCode(digits);
    setValidationMessage(undefined);
    verification.reset();
    if (codeSchema.safeParse(digits).success) submit(digits);
  }

  const problem = describeSignInError(verification.error, lockoutMs) ?? describeSignInError(resend.error, resendWaitMs);
  return {
    code,
    changeCode,
    submit: () => submit(),
    problem: validationMessage ? { message: validationMessage, detail: undefined } : problem,
    isCodeRejected: validationMessage !== undefined || hasErrorCode(verification.error, 'permission-denied'),
    isVerifying,
    isLocked: lockoutMs > 0,
    resendWaitMs: Math.max(resendWaitMs, lockoutMs),
    isResending: resend.isPending,
    resendCode: () => resend.mutate(),
  };
}

import { CODE_TTL_MS, MINUTE_MS, verifyCodeInputSchema } from '@elsesaid/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { describeError } from '../../errors/describeError';
import { useRequestCode, useVerifyCode } from '../../hooks/useSession';
import { Button } from '../ui/Button';
import { TextField } from '../ui/Fields';

export function CodeForm({ email, onBack }: { email: string; onBack: () => void }) {
  const form = useForm({ resolver: zodResolver(verifyCodeInputSchema), defaultValues: { email, code: '' } });
  const verifyCode = useVerifyCode();
  const resendCode = useRequestCode();
  const onError = (error: Error) => form.setError('code', { message: describeError(error) }, { shouldFocus: true });

  return (
    <FormProvider {...form}>
      <form
        noValidate
        onSubmit={form.handleSubmit((input) => verifyCode.mutate(input, { onError }))}
        className="space-y-4"
      >
        <p role="status">
          We sent a {resendCode.isSuccess && 'new '}code to{' '}
          <strong className="font-semibold text-heading">{email}</strong>. It works for {CODE_TTL_MS / MINUTE_MS}{' '}
          minutes.
        </p>
        <TextField name="code" label="Six-digit code" inputMode="numeric" autoComplete="one-time-code" autoFocus />
        <Button type="submit" variant="primary" isBusy={verifyCode.isPending} className="w-full">
          Sign in
        </Button>
        <div className="flex justify-between">
          <Button variant="quiet" isSmall onClick={onBack}>
            Use another address
          </Button>
          <Button
            variant="quiet"
            isSmall
            isBusy={resendCode.isPending}
            onClick={() => resendCode.mutate({ email }, { onError, onSuccess: () => form.resetField('code') })}
          >
            Send a new code
          </Button>
        </div>
      </form>
    </FormProvider>
  );
}

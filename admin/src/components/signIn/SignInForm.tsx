import { requestCodeInputSchema } from '@elsesaid/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { showFormError } from '../../errors/showFormError';
import { useRequestCode } from '../../hooks/useSession';
import { Button } from '../ui/Button';
import { TextField } from '../ui/Fields';
import { FormError } from '../ui/FormError';
import { CodeForm } from './CodeForm';

export function SignInForm({ defaultEmail }: { defaultEmail: string }) {
  const form = useForm({ resolver: zodResolver(requestCodeInputSchema), defaultValues: { email: defaultEmail } });
  const requestCode = useRequestCode();
  const [recipient, setRecipient] = useState<string | null>(null);
  if (recipient) return <CodeForm email={recipient} onBack={() => setRecipient(null)} />;

  const submitForm = form.handleSubmit(({ email }) =>
    requestCode.mutate(
      { email },
      { onSuccess: () => setRecipient(email), onError: (error) => showFormError(form, error) },
    ),
  );
  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={submitForm} className="space-y-4">
        <TextField
          name="email"
          label="E-mail address"
          hint="We’ll send you a six-digit code."
          type="email"
          autoComplete="email"
          autoFocus
        />
        <FormError />
        <Button type="submit" variant="primary" isBusy={requestCode.isPending} className="w-full">
          Send code
        </Button>
      </form>
    </FormProvider>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

export interface AuthFormValues {
  /** An e-mail address, or a phone number where `addressSchema` allows one. */
  address: string;
  password: string;
}

interface AuthFormOptions {
  addressSchema: z.ZodType<string, string>;
  passwordSchema?: z.ZodType<string, string>;
  initialAddress?: string;
  onSubmit(values: AuthFormValues): Promise<void>;
}

export interface AuthForm {
  form: UseFormReturn<AuthFormValues>;
  request: UseMutationResult<void, Error, AuthFormValues>;
  submitForm(): void;
}

export function useAuthForm({
  addressSchema,
  passwordSchema = z.string(),
  initialAddress = '',
  onSubmit,
}: AuthFormOptions): AuthForm {
  const form = useForm<AuthFormValues>({
    resolver: zodResolver(z.object({ address: addressSchema, password: passwordSchema })),
    defaultValues: { address: initialAddress, password: '' },
  });
  // With gcTime 0 the password leaves the mutation cache when the screen closes.
  const request = useMutation({ mutationFn: onSubmit, gcTime: 0 });
  const submitForm = (): void => {
    if (!request.isPending) void form.handleSubmit((values) => request.mutate(values), request.reset)();
  };
  return { form, request, submitForm };
}

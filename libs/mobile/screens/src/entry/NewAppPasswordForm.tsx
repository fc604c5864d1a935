import { MIN_APP_PASSWORD_LENGTH } from '@daykeep/core/keys';
import { newAppPasswordSchema } from '@daykeep/state/entry';
import { Banner, Button, FieldError, Stack } from '@daykeep/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField } from '../common/FormTextField';
import { getRequestErrorMessage } from '../signIn/getRequestErrorMessage';

interface NewAppPasswordFormProps {
  label?: string;
  submitLabel: string;
  /** The button shows progress until it settles. A rejection is shown, and the text is kept. */
  onSubmit: (appPassword: string) => void | Promise<void>;
}

/** Takes a new app password twice. Place it in a `FormBody`. */
export function NewAppPasswordForm({
  label = 'App password',
  submitLabel,
  onSubmit,
}: NewAppPasswordFormProps): ReactNode {
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(newAppPasswordSchema),
    defaultValues: { appPassword: '', confirmation: '' },
  });

  const submitForm = handleSubmit(async ({ appPassword }) => {
    try {
      await onSubmit(appPassword);
    } catch (error) {
      setError('root', { message: getRequestErrorMessage(error) });
    }
  });

  return (
    <Stack gap="lg">
      <Banner
        tone="warning"
        title="It can’t be recovered"
        message="If you forget it, you lose your saved passwords and locked documents, and a new phone can’t open your data. Write it down somewhere safe."
      />
      <FormTextField
        control={control}
        name="appPassword"
        label={label}
        hint={`At least ${MIN_APP_PASSWORD_LENGTH} characters. A few unrelated words work well.`}
        isSecure
        autoComplete="new-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('confirmation')}
      />
      <FormTextField
        control={control}
        name="confirmation"
        label="Repeat password"
        isSecure
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={formState.isSubmitting ? undefined : () => submitForm()}
      />
      <FieldError message={formState.errors.root?.message} />
      <Button label={submitLabel} isLoading={formState.isSubmitting} onPress={submitForm} />
    </Stack>
  );
}

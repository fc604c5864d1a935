import type { SecretKey } from '@daykeep/core/keys';
import { passwordFieldsSchema, type PasswordFields } from '@daykeep/domain/passwords';
import { useRuntime } from '@daykeep/state/app';
import { addPasswordEntry, savePasswordEdits, type DecryptedEntry } from '@daykeep/state/passwords';
import { FormBody, IconButton, Stack, useSnackbar, type TextFieldProps } from '@daykeep/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import Dices from 'lucide-react-native/icons/dices';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { EditorScreen } from '../../common/EditorScreen';
import { FormTextField } from '../../common/FormTextField';
import { useAttemptWrite } from '../../common/useAttemptWrite';
import { useWriteAndClose } from '../../common/useWriteAndClose';
import { useAppNavigation } from '../../navigation/hooks';
import { VaultGate } from '../../unlock/VaultGate';
import { FormStrengthMeter } from './StrengthMeter';
import { useGeneratorSheet } from './useGeneratorSheet';

const EMPTY_FIELDS: PasswordFields = {
  title: '',
  username: '',
  password: '',
  site: '',
  note: '',
  totp: '',
  isFavorite: false,
};

/** Keeps the keyboard from learning or correcting a credential, and autofill from saving it. */
const CREDENTIAL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
} as const;

/** Holds the draft above the gate, so that it survives a lock. */
export function PasswordForm({ loadedEntry }: { loadedEntry: DecryptedEntry | null }): ReactNode {
  const navigation = useAppNavigation();
  const { database } = useRuntime();
  const attemptWrite = useAttemptWrite();
  const showSnackbar = useSnackbar();
  const { control, formState, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(passwordFieldsSchema),
    defaultValues: loadedEntry?.content ?? EMPTY_FIELDS,
  });
  const writeAndClose = useWriteAndClose(formState.isDirty);
  const { openGenerator, generatorSheet } = useGeneratorSheet((password) =>
    setValue('password', password, { shouldDirty: true, shouldValidate: true }),
  );

  function writeEntry(vaultKey: SecretKey, fields: PasswordFields): boolean {
    return attemptWrite(() => {
      if (loadedEntry) return savePasswordEdits(database, vaultKey, loadedEntry, fields);
      addPasswordEntry(database, vaultKey, fields);
      showSnackbar({ message: 'Password saved' });
    });
  }

  function getNextKeyProps(nextName: keyof PasswordFields): Partial<TextFieldProps> {
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(nextName),
    };
  }

  const header = {
    title: loadedEntry ? 'Edit password' : 'New password',
    onCancel: navigation.goBack,
  };
  return (
    <VaultGate scope="passwords" header={header}>
      {(vaultKey) => (
        <EditorScreen
          title={header.title}
          saveAction={{
            label: 'Save password',
            onPress: handleSubmit((fields) => writeAndClose(() => writeEntry(vaultKey, fields))),
          }}
        >
          <FormBody>
            <FormTextField
              control={control}
              name="title"
              label="Title"
              autoFocus={!loadedEntry}
              {...getNextKeyProps('username')}
            />
            <FormTextField
              control={control}
              name="username"
              label="Username"
              keyboardType="email-address"
              {...CREDENTIAL_INPUT_PROPS}
              {...getNextKeyProps('password')}
            />
            <Stack gap="sm">
              <FormTextField
                control={control}
                name="password"
                label="Password"
                isSecure
                trailing={
                  <IconButton
                    icon={Dices}
                    color="secure"
                    label="Generate a password"
                    onPress={openGenerator}
                  />
                }
                {...CREDENTIAL_INPUT_PROPS}
                {...getNextKeyProps('site')}
              />
              <FormStrengthMeter control={control} />
            </Stack>
            <FormTextField
              control={control}
              name="site"
              label="Site"
              keyboardType="url"
              {...CREDENTIAL_INPUT_PROPS}
              {...getNextKeyProps('totp')}
            />
            <FormTextField
              control={control}
              name="totp"
              label="One-time code key"
              hint="Optional. Paste the setup key or link for two-step sign-in."
              isSecure
              {...CREDENTIAL_INPUT_PROPS}
              {...getNextKeyProps('note')}
            />
            <FormTextField
              control={control}
              name="note"
              label="Note"
              multiline
              autoCorrect={false}
            />
          </FormBody>
          {generatorSheet}
        </EditorScreen>
      )}
    </VaultGate>
  );
}

import { usePlatformServices } from '@daykeep/core/platform';
import { createSignInSchema, requestSignInCode, type SignInAddress } from '@daykeep/state/entry';
import { Banner, Button } from '@daykeep/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormTextField } from '../common/FormTextField';
import { StepScreen } from '../entry/StepScreen';
import { useRequest } from './useRequest';

interface EmailScreenProps {
  initialAddress: SignInAddress;
  isServerLocked: boolean;
  onCodeSent: (address: SignInAddress) => void;
  onBack: () => void;
  onUseOffline?: () => void;
}

export function EmailScreen({
  initialAddress,
  isServerLocked,
  onCodeSent,
  onBack,
  onUseOffline,
}: EmailScreenProps): ReactNode {
  const services = usePlatformServices();
  const { allowsPlainHttp, defaultServerUrl } = services.appInfo;
  const [isServerVisible, setServerVisible] = useState(
    !isServerLocked && initialAddress.serverUrl !== defaultServerUrl,
  );
  const { isPending, errorMessage, runRequest } = useRequest();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createSignInSchema(allowsPlainHttp)),
    defaultValues: initialAddress,
  });
  const hasServerField = isServerVisible || formState.errors.serverUrl !== undefined;

  const sendCode = handleSubmit((address) =>
    runRequest(async () => {
      await requestSignInCode(services, address);
      onCodeSent(address);
    }),
  );

  return (
    <StepScreen
      title="Sign in"
      description="We’ll email you a code. If you’re new, this creates your account."
      onBack={onBack}
      footer={<Button label="Send code" isLoading={isPending} onPress={sendCode} />}
    >
      {errorMessage && (
        <Banner
          tone="error"
          message={errorMessage}
          action={onUseOffline && { label: 'Use offline only', onPress: onUseOffline }}
        />
      )}
      <FormTextField
        control={control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType={hasServerField ? 'next' : 'send'}
        onSubmitEditing={() => (hasServerField ? setFocus('serverUrl') : sendCode())}
      />
      {hasServerField && (
        <FormTextField
          control={control}
          name="serverUrl"
          label="Server address"
          placeholder="daykeep.example.com"
          hint="The Daykeep server that keeps your encrypted data."
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={() => sendCode()}
        />
      )}
      {!hasServerField && !isServerLocked && (
        <Button
          label="Use your own server"
          variant="text"
          size="small"
          onPress={() => setServerVisible(true)}
        />
      )}
    </StepScreen>
  );
}

import { changeAppPassword } from '@daykeep/core/account';
import type { OwnerKeys } from '@daykeep/core/keys';
import { useRuntime } from '@daykeep/state/app';
import { useStoredValue } from '@daykeep/state/device';
import { Banner, Button } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { AppPasswordForm } from '../common/AppPasswordForm';
import { NewAppPasswordForm } from '../entry/NewAppPasswordForm';
import { StepScreen } from '../entry/StepScreen';
import { useAppNavigation } from '../navigation/hooks';
import { useAccount } from './useAccount';
import { useAppPasswordOutcome } from './useAppPasswordOutcome';
import { useVerifiedKeys } from './useVerifiedKeys';

export function ChangeAppPasswordScreen(): ReactNode {
  const { database } = useRuntime();
  const navigation = useAppNavigation();
  const account = useAccount();
  const { bundle } = useStoredValue(database.keys);
  const [keys, setKeys] = useVerifiedKeys();
  const { problemMessage, reportOutcome } = useAppPasswordOutcome();

  async function savePassword(verifiedKeys: OwnerKeys, newPassword: string): Promise<void> {
    const outcome = await changeAppPassword(database, verifiedKeys, newPassword);
    if (outcome === 'changedElsewhere') setKeys(null);
    reportOutcome(outcome);
  }

  const scopeText = account ? ' The change applies to all your phones and needs a connection.' : '';
  return (
    <StepScreen
      title={keys ? 'New password' : 'App password'}
      description={
        keys ? undefined : `Enter your current app password to choose a new one.${scopeText}`
      }
      onBack={() => navigation.goBack()}
    >
      {problemMessage && <Banner tone="error" message={problemMessage} />}
      {keys ? (
        <NewAppPasswordForm
          label="New app password"
          submitLabel="Change password"
          onSubmit={(newPassword) => savePassword(keys, newPassword)}
        />
      ) : (
        <>
          <AppPasswordForm
            bundle={bundle}
            label="Current app password"
            submitLabel="Continue"
            onVerified={setKeys}
          />
          <Button
            label="I forgot it"
            variant="text"
            onPress={() => navigation.replace('ResetAppPassword')}
          />
        </>
      )}
    </StepScreen>
  );
}

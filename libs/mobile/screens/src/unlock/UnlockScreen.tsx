import type { VaultScope } from '@daykeep/core/vault';
import { useVaultKeyId } from '@daykeep/state/vault';
import { FormBody, IconTile, Screen, spacing, Stack, Text, type ScreenHeader } from '@daykeep/ui';
import { useIsFocused } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLock } from '../lock/LockContext';
import { useBackAction } from '../navigation/hooks';
import { useEnrolledSensor } from './BiometricButton';
import { UnlockForm } from './UnlockForm';
import { useVaultUnlock } from './useVaultUnlock';

interface UnlockScreenProps {
  scope: VaultScope;
  header?: ScreenHeader;
}

export function UnlockScreen({ scope, header }: UnlockScreenProps): ReactNode {
  const back = useBackAction();
  const isFocused = useIsFocused();
  const { isLocked } = useLock();
  const sensor = useEnrolledSensor(useVaultKeyId());
  return (
    <Screen header={header ?? { back }}>
      <FormBody>
        <Stack gap="sm" align="center" style={styles.heading}>
          <IconTile icon={Lock} color="secure" size={88} shape="circle" />
          <Text role="heading" variant="titleLarge" align="center" style={styles.title}>
            {scope === 'passwords' ? 'Passwords are locked' : 'Document is locked'}
          </Text>
          <Text variant="small" color="textMuted" align="center">
            {sensor ? `Use your ${sensor} or your app password.` : 'Enter your app password.'}
          </Text>
        </Stack>
        {isFocused && !isLocked && <UnlockControls scope={scope} />}
      </FormBody>
    </Screen>
  );
}

/** Prompts once when it mounts. The field waits for the outcome, as it raises the keyboard. */
function UnlockControls({ scope }: { scope: VaultScope }): ReactNode {
  const unlock = useVaultUnlock(scope);
  const promptBiometrics = useEffectEvent(unlock.tryBiometrics);
  useEffect(() => {
    void promptBiometrics();
  }, []);
  return unlock.biometricFailure && <UnlockForm unlock={unlock} submitLabel="Unlock" />;
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xxl, paddingBottom: spacing.lg },
  title: { marginTop: spacing.md },
});

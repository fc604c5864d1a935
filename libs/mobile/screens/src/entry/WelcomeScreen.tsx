import { Button, Logo, Screen, ScrollBody, Stack, Text, Touchable } from '@daykeep/ui';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Sun from 'lucide-react-native/icons/sun';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FeatureLine } from './FeatureLine';
import { PRIVACY_SUMMARY } from './PrivacyStatement';

interface WelcomeScreenProps {
  onSignIn: () => void;
  onUseOffline: () => void;
  onRestore: () => void;
  onOpenPrivacy: () => void;
}

export function WelcomeScreen({
  onSignIn,
  onUseOffline,
  onRestore,
  onOpenPrivacy,
}: WelcomeScreenProps): ReactNode {
  return (
    <Screen
      footer={
        <>
          <Button label="Sign in with email" onPress={onSignIn} />
          <Button label="Use offline only" variant="secondary" onPress={onUseOffline} />
          <Button label="Restore from a backup" variant="text" size="small" onPress={onRestore} />
          <Touchable onPress={onOpenPrivacy} style={styles.privacy}>
            <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
              {PRIVACY_SUMMARY}{' '}
              <Text variant="caption" weight="semibold" color="accent" maxFontSizeMultiplier={1.3}>
                Privacy
              </Text>
            </Text>
          </Touchable>
        </>
      }
    >
      <ScrollBody>
        <Stack gap="xl" justify="center" style={styles.introduction}>
          <Logo size={72} />
          <Stack gap="sm">
            <Text role="heading" variant="display">
              Daykeep
            </Text>
            <Text color="textMuted">
              Your day, your money and your passwords in one private place.
            </Text>
          </Stack>
          <Stack gap="lg">
            <FeatureLine
              icon={Sun}
              color="amber"
              title="Plan the day"
              description="Tasks, calendar, habits and notes."
            />
            <FeatureLine
              icon={Wallet}
              color="teal"
              title="Know your money"
              description="Accounts and monthly budgets."
            />
            <FeatureLine
              icon={LockKeyhole}
              color="secure"
              title="Lock what matters"
              description="Passwords and documents, encrypted."
            />
          </Stack>
        </Stack>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1 },
  privacy: { justifyContent: 'center', alignSelf: 'center', maxWidth: 320 },
});

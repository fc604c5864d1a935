import { usePlatformServices } from '@daykeep/core/platform';
import {
  Icon,
  ListRow,
  Logo,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  spacing,
  Stack,
  Text,
  useSnackbar,
} from '@daykeep/ui';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useAccount } from '../account/useAccount';
import { PRIVACY_SUMMARY } from '../entry/PrivacyStatement';
import { useBackAction } from '../navigation/hooks';

const FONT_NAMES = ['Inter', 'Plus Jakarta Sans'];
const FONT_LICENSE_URL = 'https://scripts.sil.org/OFL';

export function AboutScreen(): ReactNode {
  const { version } = usePlatformServices().appInfo;
  const account = useAccount();
  const showSnackbar = useSnackbar();

  function openFontLicense(): void {
    Linking.openURL(FONT_LICENSE_URL).catch(() =>
      showSnackbar({ message: `Couldn’t open ${FONT_LICENSE_URL}` }),
    );
  }

  return (
    <Screen header={{ title: 'About', variant: 'compact', back: useBackAction() }}>
      <ScrollBody>
        <Stack align="center" style={styles.identity}>
          <Logo size={80} />
          <Stack gap="none" align="center">
            <Text variant="titleLarge">Daykeep</Text>
            <Text variant="small" color="textMuted" selectable>
              Version {version}
            </Text>
          </Stack>
          <Text variant="small" color="textMuted" align="center">
            {PRIVACY_SUMMARY}
          </Text>
        </Stack>
        {account && (
          <RowGroup>
            <ListRow title="Your server" subtitle={account.serverUrl} />
          </RowGroup>
        )}
        <Section title="Font licences">
          <RowGroup>
            {FONT_NAMES.map((name) => (
              <ListRow
                key={name}
                title={name}
                subtitle={`Copyright 2020 The ${name} Project Authors`}
              />
            ))}
            <ListRow
              role="link"
              title="SIL Open Font License 1.1"
              titleColor="accent"
              subtitle="Both fonts are used under this licence"
              trailing={<Icon icon={ExternalLink} color="textMuted" size={18} />}
              onPress={openFontLicense}
            />
          </RowGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ identity: { padding: spacing.xl } });

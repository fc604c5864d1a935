import { useAssistantSettings } from '@daykeep/state/assistant';
import { Button, createStyles, Icon, IconButton, Text, Touchable } from '@daykeep/ui';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../navigation/hooks';
import { AddMenu } from './AddMenu';

export function HomePromptBar(): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [isMenuVisible, setMenuVisible] = useState(false);
  const isAssistantEnabled = useAssistantSettings().isEnabled;
  const showMenu = (): void => setMenuVisible(true);
  return (
    <>
      {isAssistantEnabled ? (
        <View style={styles.bar}>
          <Touchable
            role="button"
            onPress={() => navigation.navigate('Assistant')}
            style={styles.prompt}
          >
            <Icon icon={Sparkles} color="accent" />
            <Text color="textMuted" numberOfLines={1} style={styles.promptText}>
              Ask about your day
            </Text>
          </Touchable>
          <IconButton icon={Plus} label="Add" variant="primary" onPress={showMenu} />
        </View>
      ) : (
        <Button label="Add" icon={Plus} onPress={showMenu} />
      )}
      <AddMenu isVisible={isMenuVisible} onClose={() => setMenuVisible(false)} />
    </>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  prompt: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingLeft: spacing.md,
  },
  promptText: { flexShrink: 1 },
}));

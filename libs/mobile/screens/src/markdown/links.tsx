import { createStyles, fonts, useSnackbar } from '@daykeep/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useContext, type ReactNode } from 'react';
import { Linking, Text as NativeText } from 'react-native';
import { MarkdownContext } from './MarkdownContext';

/** `url` has passed the parser's `isOpenableUrl` check, or is empty. */
export function WebLink({ url, children }: { url: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const showSnackbar = useSnackbar();

  function openUrl(): void {
    Linking.openURL(url).catch(() =>
      showSnackbar({ message: 'No app on this phone can open that link.', icon: CircleAlert }),
    );
  }

  if (url === '') return children;
  return (
    <NativeText role="link" onPress={openUrl} style={styles.link}>
      {children}
    </NativeText>
  );
}

export function WikiLink({ title, label }: { title: string; label: string }): ReactNode {
  const styles = useStyles();
  const { wikiLinks } = useContext(MarkdownContext);
  const hasTarget = wikiLinks?.hasTarget(title);
  return (
    <NativeText
      role="link"
      accessibilityHint={hasTarget ? undefined : 'Creates this note'}
      onPress={() => wikiLinks?.open(title)}
      style={[styles.link, !hasTarget && styles.missing]}
    >
      {label}
    </NativeText>
  );
}

const useStyles = createStyles(({ colors }) => ({
  link: { color: colors.accent, fontFamily: fonts.medium, textDecorationLine: 'underline' },
  missing: { color: colors.textMuted, fontFamily: fonts.regular, textDecorationStyle: 'dashed' },
}));

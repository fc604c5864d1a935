import { splitAtMatches } from '@daykeep/domain/search';
import { createStyles, fonts, Text, type TextProps } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

interface HighlightedTextProps extends TextProps {
  text: string;
  /** From `splitSearchTerms`. */
  terms: string[];
  /** False only emboldens the matches. */
  isTinted?: boolean;
}

export function HighlightedText({
  text,
  terms,
  isTinted = true,
  ...textProps
}: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  return (
    <Text {...textProps}>
      {splitAtMatches(text, terms).map((segment, index) =>
        segment.isMatch ? (
          <NativeText key={index} style={[styles.match, isTinted && styles.tinted]}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  match: { fontFamily: fonts.semibold },
  tinted: { color: colors.text, backgroundColor: colors.accentSurface },
}));

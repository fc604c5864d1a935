import { fonts, Text, type TextProps } from '@daykeep/ui';
import { Platform, Text as NativeText, StyleSheet, type TextStyle } from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';
import { InlineCode } from './code';
import { WebLink, WikiLink } from './links';

const styles = StyleSheet.create({
  strong: { fontFamily: fonts.bold },
  // The app ships no italic face. Android slants the upright one, but iOS does not.
  emphasis: { fontStyle: 'italic', ...Platform.select({ ios: { fontFamily: 'System' } }) },
  strikethrough: { textDecorationLine: 'line-through' },
});

const MINOR_HEADING: TextProps = { role: 'heading', weight: 'semibold' };

const TEXT_PROPS_BY_PARENT_TYPE: Record<string, TextProps> = {
  heading1: { role: 'heading', variant: 'titleLarge' },
  heading2: { role: 'heading', variant: 'title' },
  heading3: MINOR_HEADING,
  heading4: MINOR_HEADING,
  heading5: MINOR_HEADING,
  heading6: MINOR_HEADING,
  th: { variant: 'small', weight: 'semibold' },
  td: { variant: 'small' },
};

/** `parents` starts with the nearest one. */
function getTextProps(parents: ASTNode[]): TextProps {
  const [parent] = parents;
  const isMuted = parent?.attributes.isChecked || parents.some(({ type }) => type === 'blockquote');
  return {
    color: isMuted ? 'textMuted' : 'text',
    // A table cell carries its column's alignment as `text-align:right`.
    align: parent?.attributes.style?.split(':')[1],
    ...TEXT_PROPS_BY_PARENT_TYPE[parent?.type ?? ''],
  };
}

function createSpanRule(style: TextStyle): RenderFunction {
  return (node, children) => (
    <NativeText key={node.index} style={style}>
      {children}
    </NativeText>
  );
}

export const inlineRules: RenderRules = {
  textgroup: (node, children, parents) => (
    <Text key={node.index} selectable {...getTextProps(parents)}>
      {children}
    </Text>
  ),
  text: (node) => node.content,
  softbreak: () => '\n',
  // Only an empty cell, heading or checklist item leaves an `inline` node.
  inline: () => null,
  strong: createSpanRule(styles.strong),
  em: createSpanRule(styles.emphasis),
  s: createSpanRule(styles.strikethrough),
  code_inline: (node) => <InlineCode key={node.index} code={node.content} />,
  link: (node, children) => (
    <WebLink key={node.index} url={node.attributes.href}>
      {children}
    </WebLink>
  ),
  wiki_link: (node) => (
    <WikiLink key={node.index} title={node.attributes.title} label={node.content} />
  ),
  image_description: (node) => (
    <WebLink key={node.index} url={node.attributes.src}>
      {node.content ? `Image: ${node.content}` : 'Image'}
    </WebLink>
  ),
};

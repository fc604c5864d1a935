import { Stack } from '@daykeep/ui';
import { View } from 'react-native';
import type { RenderFunction, RenderRules } from 'react-native-markdown-display';
import { BlockFrame, Table, type BlockKind } from './BlockFrame';
import { CodeBlock } from './code';
import { ChecklistItem, ListItem } from './listItems';

const renderContainer: RenderFunction = (node, children) => (
  <View key={node.index}>{children}</View>
);

function createFrameRule(kind: BlockKind): RenderFunction {
  return (node, children) => (
    <BlockFrame key={node.index} kind={kind}>
      {children}
    </BlockFrame>
  );
}

const renderListItem: RenderFunction = (node, children, [list]) => {
  const { isChecked, lineIndex, source } = node.attributes;
  if (lineIndex !== undefined) {
    return (
      <ChecklistItem key={node.index} isChecked={isChecked} lineIndex={lineIndex} source={source}>
        {children}
      </ChecklistItem>
    );
  }
  const marker =
    list?.type === 'ordered_list' ? `${(list.attributes.start ?? 1) + node.index}.` : '•';
  return (
    <ListItem key={node.index} marker={marker}>
      {children}
    </ListItem>
  );
};

const renderHeading = createFrameRule('heading');

export const blockRules: RenderRules = {
  body: (_node, children) => <Stack>{children}</Stack>,
  paragraph: renderContainer,
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  heading4: renderHeading,
  heading5: renderHeading,
  heading6: renderHeading,
  blockquote: createFrameRule('quote'),
  hr: createFrameRule('rule'),
  bullet_list: createFrameRule('list'),
  ordered_list: createFrameRule('list'),
  list_item: renderListItem,
  fence: (node) => <CodeBlock key={node.index} code={node.content} />,
  table: (node, children) => (
    <Table key={node.index} columnCount={node.children[0]?.children[0]?.children.length ?? 1}>
      {children}
    </Table>
  ),
  thead: createFrameRule('tableHead'),
  tbody: renderContainer,
  tr: createFrameRule('tableRow'),
  th: createFrameRule('tableCell'),
  td: createFrameRule('tableCell'),
};

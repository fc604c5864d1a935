import { toLocalDate } from '@daykeep/domain/dates';
import type { PasswordContent } from '@daykeep/domain/passwords';
import { formatCount } from '@daykeep/domain/text';
import { useFormatter, useNow } from '@daykeep/state/app';
import { Button, RowGroup, Stack, Text } from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { SecretRow } from './ValueRow';

export function PasswordHistory({ content }: { content: PasswordContent }): ReactNode {
  const now = useNow();
  const { formatDate, formatTimeAgo } = useFormatter();
  const [isExpanded, setExpanded] = useState(false);
  const { passwordChangedAt, earlierPasswords } = content;
  const hasHistory = earlierPasswords.length > 0;
  return (
    <Stack gap="xs">
      <Text variant="caption" color="textMuted" align="center">
        {`${hasHistory ? 'Changed' : 'Added'} ${formatTimeAgo(Date.parse(passwordChangedAt), now)}`}
      </Text>
      {hasHistory && (
        <Button
          label={`${isExpanded ? 'Hide' : 'Show'} ${formatCount(earlierPasswords.length, 'earlier password')}`}
          variant="text"
          size="small"
          onPress={() => setExpanded(!isExpanded)}
        />
      )}
      {isExpanded && (
        <RowGroup>
          {earlierPasswords.map(({ password, replacedAt }, index) => (
            <SecretRow
              key={`${replacedAt}/${index}`}
              label={`Used until ${formatDate(toLocalDate(replacedAt), 'dayMonthYear')}`}
              name={`earlier password ${index + 1}`}
              password={password}
            />
          ))}
        </RowGroup>
      )}
    </Stack>
  );
}

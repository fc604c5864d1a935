import {
  parseDateText,
  type Ambiguity,
  type StatementChoice,
  type StatementMapping,
} from '@daykeep/domain/import';
import { parseAmountCents } from '@daykeep/domain/money';
import { useFormatter } from '@daykeep/state/app';
import type { Formatter } from '@daykeep/state/environment';
import { Card, Chip, ChipGroup, Stack, Text } from '@daykeep/ui';
import type { ReactNode } from 'react';

interface Question {
  title: string;
  answers: { value: NonNullable<StatementMapping[StatementChoice]>; label: string }[];
}

function createQuestion({ choice, example }: Ambiguity, formatter: Formatter): Question {
  if (choice === 'dateOrder') {
    const readings = parseDateText(example);
    return {
      title: `Which date is ${example}?`,
      answers: (['dayFirst', 'monthFirst'] as const).map((value) => ({
        value,
        label: formatter.formatDate(readings[value] ?? '', 'dayMonthYear'),
      })),
    };
  }
  if (choice === 'decimalSeparator') {
    return {
      title: `How much is ${example}?`,
      answers: (['.', ','] as const).map((value) => {
        const amountCents = parseAmountCents(example, value);
        return {
          value,
          label:
            amountCents === null ? 'It has three decimals' : formatter.formatMoney(amountCents),
        };
      }),
    };
  }
  return {
    title: `Is ${example} money you spent or received?`,
    answers: [
      { value: 'positive', label: 'Spent' },
      { value: 'negative', label: 'Received' },
    ],
  };
}

interface AmbiguityQuestionProps {
  ambiguity: Ambiguity;
  mapping: StatementMapping;
  onChange: (mapping: StatementMapping) => void;
}

export function AmbiguityQuestion({
  ambiguity,
  mapping,
  onChange,
}: AmbiguityQuestionProps): ReactNode {
  const { title, answers } = createQuestion(ambiguity, useFormatter());
  return (
    <Card>
      <Stack gap="md">
        <Text weight="semibold">{title}</Text>
        <ChipGroup label={title}>
          {answers.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={mapping[ambiguity.choice] === value}
              onPress={() => onChange({ ...mapping, [ambiguity.choice]: value })}
            />
          ))}
        </ChipGroup>
      </Stack>
    </Card>
  );
}

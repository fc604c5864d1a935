import { usePlatformServices } from '@daykeep/core/platform';
import {
  DEFAULT_GENERATOR_OPTIONS,
  generatePassword,
  MAX_GENERATED_LENGTH,
  MIN_GENERATED_LENGTH,
  type CharacterClass,
  type GeneratorOptions,
} from '@daykeep/domain/passwords';
import {
  Button,
  Card,
  IconButton,
  Inline,
  RowGroup,
  Sheet,
  Slider,
  Stack,
  SwitchRow,
  Text,
} from '@daykeep/ui';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { PasswordText } from '../PasswordText';
import { StrengthMeter } from './StrengthMeter';

const CLASS_ROWS: { name: CharacterClass; title: string }[] = [
  { name: 'uppercase', title: 'Capital letters' },
  { name: 'lowercase', title: 'Small letters' },
  { name: 'digits', title: 'Digits' },
  { name: 'symbols', title: 'Symbols' },
];

interface GeneratorSheet {
  openGenerator(): void;
  /** Render it in the screen. */
  generatorSheet: ReactNode;
}

export function useGeneratorSheet(onUse: (password: string) => void): GeneratorSheet {
  const { crypto } = usePlatformServices();
  const [isVisible, setVisible] = useState(false);
  const [options, setOptions] = useState(DEFAULT_GENERATOR_OPTIONS);
  const [password, setPassword] = useState('');
  const { length, characterClasses } = options;

  function regeneratePassword(changes: Partial<GeneratorOptions> = {}): void {
    const nextOptions = { ...options, ...changes };
    setOptions(nextOptions);
    setPassword(generatePassword(nextOptions, (byteCount) => crypto.getRandomBytes(byteCount)));
  }

  function setClassIncluded(name: CharacterClass, isIncluded: boolean): void {
    const otherClasses = characterClasses.filter((otherName) => otherName !== name);
    regeneratePassword({ characterClasses: isIncluded ? [...otherClasses, name] : otherClasses });
  }

  function openGenerator(): void {
    regeneratePassword();
    setVisible(true);
  }

  function acceptPassword(): void {
    onUse(password);
    setVisible(false);
  }

  const generatorSheet = (
    <Sheet
      title="Generate a password"
      isVisible={isVisible}
      onClose={() => setVisible(false)}
      footer={<Button label="Use this password" variant="secure" onPress={acceptPassword} />}
    >
      <Card>
        <Stack gap="sm">
          <Inline gap="sm">
            <Stack flex={1}>
              <PasswordText password={password} />
            </Stack>
            <IconButton
              icon={RefreshCw}
              label="Generate another"
              onPress={() => regeneratePassword()}
            />
          </Inline>
          <StrengthMeter password={password} />
        </Stack>
      </Card>
      <Stack gap="none">
        <Inline justify="space-between">
          <Text>Length</Text>
          <Text weight="semibold" isTabular>
            {length}
          </Text>
        </Inline>
        <Slider
          label="Length"
          color="secure"
          min={MIN_GENERATED_LENGTH}
          max={MAX_GENERATED_LENGTH}
          value={length}
          onChange={(nextLength) => regeneratePassword({ length: nextLength })}
        />
      </Stack>
      <RowGroup>
        {CLASS_ROWS.map(({ name, title }) => (
          <SwitchRow
            key={name}
            title={title}
            value={characterClasses.includes(name)}
            isDisabled={characterClasses.length === 1 && characterClasses[0] === name}
            onChange={(isIncluded) => setClassIncluded(name, isIncluded)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
  return { openGenerator, generatorSheet };
}

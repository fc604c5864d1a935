import { IconButton, ListRow, Text } from '@daykeep/ui';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { PasswordText } from '../PasswordText';
import { useCopySecret } from '../useCopySecret';

/** Of a fixed length, so that it does not reveal the password's. */
const PASSWORD_MASK = '•'.repeat(12);

interface ValueRowProps {
  label: string;
  controls: ReactNode;
  children: ReactNode;
}

/** A small label above its value, with controls beside them. */
export function ValueRow({ label, controls, children }: ValueRowProps): ReactNode {
  return (
    <ListRow
      title={
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      }
      subtitle={children}
      trailingControl={controls}
    />
  );
}

export function CopyButton({ name, value }: { name: string; value: string }): ReactNode {
  const copySecret = useCopySecret();
  return <IconButton icon={Copy} label={`Copy ${name}`} onPress={() => copySecret(value)} />;
}

interface SecretRowProps {
  label: string;
  /** Names the secret in the labels of the buttons. */
  name: string;
  password: string;
}

export function SecretRow({ label, name, password }: SecretRowProps): ReactNode {
  const [isRevealed, setRevealed] = useState(false);
  return (
    <ValueRow
      label={label}
      controls={
        <>
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={`${isRevealed ? 'Hide' : 'Show'} ${name}`}
            onPress={() => setRevealed(!isRevealed)}
          />
          <CopyButton name={name} value={password} />
        </>
      }
    >
      {isRevealed ? (
        <PasswordText password={password} />
      ) : (
        <Text aria-hidden numberOfLines={1} ellipsizeMode="clip">
          {PASSWORD_MASK}
        </Text>
      )}
    </ValueRow>
  );
}

import { usePlatformServices } from '@daykeep/core/platform';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '@daykeep/domain/lock';
import { Button, IconTile } from '@daykeep/ui';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { getWriteErrorMessage } from '../common/useAttemptWrite';
import { PinPad } from '../lock/PinPad';

interface NewPinFormProps {
  title?: string;
  /** A rejection is shown as a failed save, and the PIN can be confirmed again. */
  onSubmit: (pin: string) => void | Promise<void>;
}

/** Takes a new PIN twice. Place it directly in a `ScrollBody`. */
export function NewPinForm({ title = 'Choose a PIN', onSubmit }: NewPinFormProps): ReactNode {
  const { haptics } = usePlatformServices();
  const [chosenPin, setChosenPin] = useState<string | null>(null);
  const [digits, setDigits] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const maxLength = chosenPin?.length ?? MAX_PIN_LENGTH;

  function startEntry(pin: string | null, message: string | null = null): void {
    setChosenPin(pin);
    setDigits('');
    setErrorMessage(message);
  }

  async function confirmPin(confirmation: string): Promise<void> {
    if (confirmation !== chosenPin) {
      haptics.trigger('error');
      return startEntry(null, 'The PINs didn’t match. Choose one again.');
    }
    try {
      await onSubmit(confirmation);
    } catch (error) {
      startEntry(chosenPin, getWriteErrorMessage(error));
    }
  }

  function handleChange(enteredDigits: string): void {
    if (enteredDigits.length > maxLength) return;
    setDigits(enteredDigits);
    setErrorMessage(null);
    if (enteredDigits.length === chosenPin?.length) void confirmPin(enteredDigits);
  }

  return (
    <>
      <PinPad
        emblem={<IconTile icon={Lock} color="secure" size={56} />}
        title={chosenPin ? 'Confirm your PIN' : title}
        instruction={
          chosenPin
            ? 'Enter it once more'
            : `${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits to open Daykeep`
        }
        error={errorMessage}
        value={digits}
        dotCount={chosenPin?.length ?? Math.max(MIN_PIN_LENGTH, digits.length)}
        onChange={handleChange}
      />
      {chosenPin ? (
        <Button label="Choose another PIN" variant="text" onPress={() => startEntry(null)} />
      ) : (
        <Button
          label="Continue"
          isDisabled={digits.length < MIN_PIN_LENGTH}
          onPress={() => startEntry(digits)}
        />
      )}
    </>
  );
}

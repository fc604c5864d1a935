import { TIMEOUT_CHOICES_MIN } from '@daykeep/core/device';
import { usePlatformServices } from '@daykeep/core/platform';
import { useBiometricSensor, useDevice, useDeviceSettings } from '@daykeep/state/device';
import { finishSetup, type FinishSetupOptions } from '@daykeep/state/entry';
import {
  Banner,
  Button,
  Field,
  IconTile,
  RowGroup,
  SegmentedControl,
  SwitchRow,
} from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { getWriteErrorMessage } from '../../common/useAttemptWrite';
import { BIOMETRIC_SENSORS } from '../../lock/biometricSensors';
import { useRequest } from '../../signIn/useRequest';
import { StepScreen } from '../StepScreen';

const TIMEOUT_OPTIONS = TIMEOUT_CHOICES_MIN.map((value) => ({ value, label: `${value} min` }));

interface LockOptionsStepProps {
  choices: Omit<FinishSetupOptions, 'biometricEnabled' | 'timeoutMin'>;
  onBack: () => void;
}

export function LockOptionsStep({ choices, onBack }: LockOptionsStepProps): ReactNode {
  const services = usePlatformServices();
  const { device } = useDevice();
  const sensor = useBiometricSensor();
  const [timeoutMin, setTimeoutMin] = useState(useDeviceSettings().timeoutMin);
  const [biometricEnabled, setBiometricEnabled] = useState(false);
  const [hasEnrollmentFailed, setEnrollmentFailed] = useState(false);
  const { isPending, errorMessage, runRequest } = useRequest(getWriteErrorMessage);

  async function saveChoices(): Promise<void> {
    setEnrollmentFailed(false);
    const options = { ...choices, timeoutMin, biometricEnabled };
    if ((await finishSetup(services, device, options)) === 'biometricsFailed') {
      setBiometricEnabled(false);
      setEnrollmentFailed(true);
    }
  }

  return (
    <StepScreen
      title="Keep it locked"
      description="You can change this later in Settings."
      onBack={onBack}
      footer={
        <Button label="Finish" isLoading={isPending} onPress={() => runRequest(saveChoices)} />
      }
    >
      {sensor && (
        <RowGroup>
          <SwitchRow
            title={BIOMETRIC_SENSORS[sensor].label}
            subtitle="Also opens your passwords"
            leading={<IconTile icon={BIOMETRIC_SENSORS[sensor].icon} color="secure" />}
            value={biometricEnabled}
            onChange={setBiometricEnabled}
          />
        </RowGroup>
      )}
      {hasEnrollmentFailed && (
        <Banner
          tone="warning"
          message="Your phone didn’t confirm it was you, so this is off. Turn it on to try again, or finish without it."
        />
      )}
      <Field label="Lock after" hint="From your last touch, or from leaving the app.">
        <SegmentedControl
          label="Lock after"
          options={TIMEOUT_OPTIONS}
          value={timeoutMin}
          onChange={setTimeoutMin}
        />
      </Field>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
    </StepScreen>
  );
}

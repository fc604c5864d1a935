import { TIMEOUT_CHOICES_MIN } from '@daykeep/core/device';
import { formatCount } from '@daykeep/domain/text';
import { useDevice, useDeviceSettings } from '@daykeep/state/device';
import { RowGroup, Section } from '@daykeep/ui';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock-keyhole';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { BiometricsRow } from './BiometricsRow';
import { ChoiceRow } from './ChoiceRow';
import { LinkRow } from './LinkRow';

const TIMEOUT_OPTIONS = TIMEOUT_CHOICES_MIN.map((value) => ({
  value,
  label: formatCount(value, 'minute'),
}));

export function SecuritySection(): ReactNode {
  const { settings } = useDevice().device;
  return (
    <Section title="Security">
      <RowGroup>
        <LinkRow title="Change PIN" icon={Lock} color="secure" routeName="ChangePin" />
        <BiometricsRow />
        <ChoiceRow
          title="Lock after"
          icon={Timer}
          color="secure"
          options={TIMEOUT_OPTIONS}
          value={useDeviceSettings().timeoutMin}
          saveValue={(timeoutMin) => settings.update({ timeoutMin })}
        />
        <LinkRow
          title="Change app password"
          icon={KeyRound}
          color="secure"
          routeName="ChangeAppPassword"
        />
        <LinkRow
          title="Forgot app password"
          icon={CircleQuestionMark}
          color="secure"
          routeName="ResetAppPassword"
        />
      </RowGroup>
    </Section>
  );
}

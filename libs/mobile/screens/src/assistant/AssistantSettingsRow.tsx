import { getAssistantSettings, useAssistantSettings } from '@daykeep/state/assistant';
import { useDevice } from '@daykeep/state/device';
import { IconTile, SwitchRow } from '@daykeep/ui';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useAttemptWrite } from '../common/useAttemptWrite';

export function AssistantSettingsRow(): ReactNode {
  const settings = getAssistantSettings(useDevice().device);
  const { isEnabled } = useAssistantSettings();
  const attemptWrite = useAttemptWrite();
  return (
    <SwitchRow
      title="Assistant"
      subtitle="Sends a summary only when you ask"
      leading={<IconTile icon={Sparkles} color="accent" />}
      value={isEnabled}
      onChange={(value) => attemptWrite(() => settings.update({ isEnabled: value }))}
    />
  );
}

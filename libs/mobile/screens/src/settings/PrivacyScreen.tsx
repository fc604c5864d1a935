import { Screen, ScrollBody } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { PrivacyStatement } from '../entry/PrivacyStatement';
import { useBackAction } from '../navigation/hooks';

export function PrivacyScreen(): ReactNode {
  return (
    <Screen header={{ title: 'Privacy', back: useBackAction() }}>
      <ScrollBody>
        <PrivacyStatement />
      </ScrollBody>
    </Screen>
  );
}

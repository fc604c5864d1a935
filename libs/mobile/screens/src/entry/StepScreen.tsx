import { FormBody, Screen, Text } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { useScreenBackButton } from '../common/useBackButton';
import { EdgeSwipeArea } from './EdgeSwipeArea';

interface StepScreenProps {
  /** Omit it when the body draws its own heading. */
  title?: string;
  description?: string;
  onBack: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** One step of a flow that keeps its own history, inside or outside the navigator. */
export function StepScreen({
  title,
  description,
  onBack,
  footer,
  children,
}: StepScreenProps): ReactNode {
  useScreenBackButton(onBack);
  return (
    <>
      <Screen header={{ title, back: { label: 'Back', onPress: onBack } }} footer={footer}>
        <FormBody>
          {description ? <Text color="textMuted">{description}</Text> : null}
          {children}
        </FormBody>
      </Screen>
      <EdgeSwipeArea onSwipe={onBack} />
    </>
  );
}

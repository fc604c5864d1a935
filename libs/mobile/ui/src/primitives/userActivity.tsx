import { createContext, useContext, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** Receives every touch, press and keystroke below it. The idle timeout provides it. */
export const UserActivityContext = createContext<() => void>(() => {});

/** Reports each touch inside it, without becoming the responder. */
export function UserActivityView(viewProps: ViewProps): ReactNode {
  const reportActivity = useContext(UserActivityContext);
  return (
    <View
      {...viewProps}
      onStartShouldSetResponderCapture={() => {
        reportActivity();
        return false;
      }}
    />
  );
}

import { useAppSelector } from '@daykeep/state/app';
import { selectLoadStage } from '@daykeep/state/records';
import { Screen, ScrollBody, SkeletonRows } from '@daykeep/ui';
import { useRoute } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { RouteTableContext, useAppNavigation, useBackAction } from './hooks';
import type { RouteName } from './routeParams';

function LoadingScreen(): ReactNode {
  const { key, name } = useRoute();
  const title = useContext(RouteTableContext)[name as RouteName]?.title;
  const back = useBackAction();
  const isFirstInStack = useAppNavigation().getState().routes[0]?.key === key;
  return (
    <Screen header={{ title, back: isFirstInStack ? undefined : back }}>
      <ScrollBody>
        <SkeletonRows rowCount={6} />
      </ScrollBody>
    </Screen>
  );
}

/** Holds a screen back until every record is loaded, so that it never shows a partial total. */
export function RecordsLoadedGate({ children }: { children: ReactNode }): ReactNode {
  const isLoaded = useAppSelector((state) => selectLoadStage(state) === 'complete');
  return isLoaded ? children : <LoadingScreen />;
}

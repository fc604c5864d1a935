import { act, screen } from '@testing-library/react-native';
import type { AppNavigation } from '../../libs/mobile/screens/src/navigation/hooks';
import type { RouteName } from '../../libs/mobile/screens/src/navigation/routeParams';

function getRootNavigation(): AppNavigation {
  const [tabs] = screen.UNSAFE_root.findAll(
    ({ props }: { props: { route?: { name: string }; navigation?: unknown } }) =>
      props.route?.name === 'Tabs' && props.navigation !== undefined,
  );
  if (!tabs) throw new Error('The Tabs route is not rendered');
  return tabs.props.navigation;
}

/** Pushes a screen on the root stack, as a tapped notification does. Call it after `renderApp`. */
export async function openRoute(name: RouteName, params?: object): Promise<void> {
  await act(async () => getRootNavigation().dispatch({ type: 'PUSH', payload: { name, params } }));
}

export async function returnToTabs(): Promise<void> {
  await act(async () => getRootNavigation().popTo('Tabs'));
}

import type { RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { RouteName, RouteParams } from './routeParams';

export interface ScreenProps<Name extends RouteName> {
  route: RouteProp<RouteParams, Name>;
}

export interface RouteDefinition<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>;
  /** Labels the back button of the screen that opens above this one. */
  title: string;
  /** By default a screen opens inside the current tab. The other two cover the tab bar. */
  presentation?: 'editor' | 'fullScreen';
}

export type RouteTable = { [Name in RouteName]?: RouteDefinition<Name> };

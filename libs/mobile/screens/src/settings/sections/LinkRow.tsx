import {
  IconTile,
  ListRow,
  type ColorName,
  type IconComponent,
  type ListRowProps,
} from '@daykeep/ui';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/hooks';
import type { SettingsRouteParams } from '../routeParams';

interface LinkRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'titleColor'> {
  icon: IconComponent;
  color?: ColorName;
  routeName: keyof SettingsRouteParams | 'Import';
}

export function LinkRow({ icon, color, routeName, ...rowProps }: LinkRowProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={icon} color={color} />}
      hasChevron
      onPress={() => navigation.navigate(routeName)}
    />
  );
}

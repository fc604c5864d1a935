import { IconButton } from '@daykeep/ui';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../navigation/hooks';

export function SearchButton(): ReactNode {
  const navigation = useAppNavigation();
  return <IconButton icon={Search} label="Search" onPress={() => navigation.navigate('Search')} />;
}

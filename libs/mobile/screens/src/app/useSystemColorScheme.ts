import type { ColorScheme } from '@daykeep/ui';
import { useColorScheme } from 'react-native';

export function useSystemColorScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

import type { RouteTable } from '../navigation/RouteTable';
import { PasswordDetailScreen } from './detail/PasswordDetailScreen';
import { PasswordEditorScreen } from './editor/PasswordEditorScreen';
import { PasswordCheckScreen } from './PasswordCheckScreen';
import { PasswordsScreen } from './PasswordsScreen';

export const passwordsRoutes: RouteTable = {
  Passwords: { component: PasswordsScreen, title: 'Passwords' },
  PasswordCheck: { component: PasswordCheckScreen, title: 'Check' },
  PasswordDetail: { component: PasswordDetailScreen, title: 'Password' },
  PasswordEditor: { component: PasswordEditorScreen, title: 'Password', presentation: 'editor' },
};

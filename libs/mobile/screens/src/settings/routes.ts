import { ChangeAppPasswordScreen } from '../account/ChangeAppPasswordScreen';
import { ConfirmAppPasswordScreen } from '../account/ConfirmAppPasswordScreen';
import { DeleteAllDataScreen } from '../account/DeleteAllDataScreen';
import { JoinAccountScreen } from '../account/JoinAccountScreen';
import { RenewSignInScreen } from '../account/RenewSignInScreen';
import { ResetAppPasswordScreen } from '../account/ResetAppPasswordScreen';
import type { RouteTable } from '../navigation/RouteTable';
import { AboutScreen } from './AboutScreen';
import { ChangePinScreen } from './ChangePinScreen';
import { EnableBiometricsScreen } from './EnableBiometricsScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes: RouteTable = {
  Settings: { component: SettingsScreen, title: 'Settings' },
  RecentlyDeleted: { component: RecentlyDeletedScreen, title: 'Deleted' },
  Privacy: { component: PrivacyScreen, title: 'Privacy' },
  About: { component: AboutScreen, title: 'About' },
  ChangePin: { component: ChangePinScreen, title: 'PIN', presentation: 'fullScreen' },
  EnableBiometrics: {
    component: EnableBiometricsScreen,
    title: 'Biometrics',
    presentation: 'fullScreen',
  },
  ChangeAppPassword: {
    component: ChangeAppPasswordScreen,
    title: 'App password',
    presentation: 'fullScreen',
  },
  ResetAppPassword: {
    component: ResetAppPasswordScreen,
    title: 'App password',
    presentation: 'fullScreen',
  },
  ConfirmAppPassword: {
    component: ConfirmAppPasswordScreen,
    title: 'App password',
    presentation: 'fullScreen',
  },
  JoinAccount: { component: JoinAccountScreen, title: 'Sign in', presentation: 'fullScreen' },
  RenewSignIn: { component: RenewSignInScreen, title: 'Sign in', presentation: 'fullScreen' },
  DeleteAllData: {
    component: DeleteAllDataScreen,
    title: 'Delete all data',
    presentation: 'fullScreen',
  },
};

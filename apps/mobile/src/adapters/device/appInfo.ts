import type { AppInfo } from '@daykeep/core/platform';
import appJson from '../../../app.json';
import packageJson from '../../../package.json';

export const appInfo: AppInfo = {
  version: packageJson.version,
  defaultServerUrl: appJson.defaultServerUrl,
  allowsPlainHttp: __DEV__,
};

import { BackHandler, Platform } from 'react-native';

// gifted-charts reads this version when it loads. From 0.87 it draws gradients without a native
// module.
Object.assign(Platform, { constants: { reactNativeVersion: { major: 0, minor: 87, patch: 0 } } });

// A browser has no hardware back button, and react-native-web logs an error for each listener.
BackHandler.addEventListener = () => ({ remove() {} });

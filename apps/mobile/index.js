import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { createNativeServices } from './src/adapters/createNativeServices';
import { App } from './src/App';

// Created at load time: Android handles a notification action without mounting a component.
const services = createNativeServices();

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(name, () => Root);

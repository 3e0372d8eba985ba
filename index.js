// The polyfills must load before any module that formats a date.
import './src/device/intlPolyfills';

import { useMemo } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createDeviceServices } from './src/device';

const deviceServices = createDeviceServices();

/** The props are build configuration, passed by MainActivity.kt and SceneDelegate.swift. */
function Root({ serverUrl, appVersion }) {
  const services = useMemo(
    () => ({ ...deviceServices, serverUrl: serverUrl.replace(/\/+$/, ''), appVersion }),
    [serverUrl, appVersion],
  );
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);

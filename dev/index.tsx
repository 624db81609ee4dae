import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { browserLocalPersistence, getReactNativePersistence, type Persistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { createBackendServices } from '@/api/createBackendServices';
import { createApp } from '@/createApp';
import { createDeviceServices } from '@/device/createDeviceServices';
import type { DeviceServices } from '@/services';

import { connectEmulators } from './backend/connectEmulators';
import { createDevLinkOpener } from './backend/createDevLinkOpener';
import { createPreviewServices } from './preview/createPreviewServices';
import { DevPdfViewer } from './preview/DevPdfViewer';
import { preserveCoveredScreenLayout } from './preview/preserveCoveredScreenLayout';

function startApp(emulatorHost: string, persistence: Persistence, deviceServices: DeviceServices): void {
  const backendServices = createBackendServices(connectEmulators(emulatorHost, persistence), deviceServices);
  const links = createDevLinkOpener(deviceServices.links, emulatorHost);
  registerRootComponent(createApp({ ...deviceServices, ...backendServices, links }));
}

const phoneServices = createDeviceServices(DevPdfViewer);
if (Platform.OS === 'web') {
  preserveCoveredScreenLayout();
  // In the single sign-on popup, this hands the callback URL to the opening window.
  if (maybeCompleteAuthSession().type !== 'success')
    startApp(window.location.hostname, browserLocalPersistence, createPreviewServices(phoneServices));
} else {
  // The emulators run on the machine that serves the bundle.
  const metroHost = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
  startApp(metroHost, getReactNativePersistence(AsyncStorage), phoneServices);
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';

import { parseBackendConfig } from '@/api/backendConfig';
import { connectFirebase } from '@/api/connectFirebase';
import { createBackendServices } from '@/api/createBackendServices';
import { createApp } from '@/createApp';
import { createDeviceServices } from '@/device/createDeviceServices';
import { NativePdfViewer } from '@/device/NativePdfViewer';

// Expo inlines only variables that are spelled out in full.
const config = parseBackendConfig({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_FIREBASE_REGION: process.env.EXPO_PUBLIC_FIREBASE_REGION,
});
const deviceServices = createDeviceServices(NativePdfViewer);
const connection = connectFirebase(config, getReactNativePersistence(AsyncStorage));

registerRootComponent(createApp({ ...deviceServices, ...createBackendServices(connection, deviceServices) }));

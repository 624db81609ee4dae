import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceServices } from '@/services';
import { guardStorage } from '@/services/guardStorage';
import type { PdfViewer } from '@/services/printing';

import { appLifecycle } from './appLifecycle';
import { captureServices } from './captureServices';
import { createFileStore } from './createFileStore';
import { dateTimePicker } from './dateTimePicker';
import { documentExchange } from './documentExchange';
import { haptics } from './haptics';
import { linkOpener } from './linkOpener';
import { locationProvider } from './locationProvider';
import { networkMonitor } from './networkMonitor';
import { printer } from './printer';
import { setColorScheme } from './setColorScheme';
import { systemClock } from './systemClock';

/** `PdfViewer` is a parameter, because importing react-native-pdf fails where its native module is absent. */
export function createDeviceServices(PdfViewer: PdfViewer): DeviceServices {
  return {
    appVersion: Constants.expoConfig?.version ?? '0.0.0',
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    clock: systemClock,
    createId: randomUUID,
    getLocales: () => getLocales().map(({ languageTag }) => languageTag),
    network: networkMonitor,
    lifecycle: appLifecycle,
    location: locationProvider,
    links: linkOpener,
    haptics,
    setColorScheme,
    dateTimePicker,
    storage: guardStorage(AsyncStorage),
    files: createFileStore(),
    documents: documentExchange,
    capture: captureServices,
    printer,
    PdfViewer,
  };
}

import { StorageError } from '@/services/errors';
import type { KeyValueStorage } from '@/services/storage';

import { DEFAULT_SETTINGS, type DeviceSettings } from '../settingsSlice';
import { decodeValue, encodeRecord } from './recordFormat';

const SETTINGS_KEY = 'keyround:settings';

export async function readSettings(storage: KeyValueStorage): Promise<DeviceSettings> {
  const text = (await storage.multiGet([SETTINGS_KEY]))[0]?.[1];
  return text ? (decodeValue(text) as DeviceSettings) : DEFAULT_SETTINGS;
}

export async function writeSettings(storage: KeyValueStorage, settings: DeviceSettings): Promise<void> {
  await storage.multiSet([[SETTINGS_KEY, encodeRecord({ value: settings })]]).catch((error: unknown) => {
    throw new StorageError(`Write of key (${SETTINGS_KEY}) failed`, { cause: error });
  });
}

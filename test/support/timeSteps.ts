import type { Href } from 'expo-router';

import type { User } from '@/domain/entities/user';

import { launchAppAs, pickDateTime } from './renderApp';
import { createTestDevice, type TestDevice } from './testDevice';

/** Opens the app on a device whose clock is fixed at 12:00 on Wednesday, 11 March 2026. */
export function launchAppAtNoon(user: User, route: Href = '/time'): Promise<TestDevice> {
  const device = createTestDevice();
  device.clock.getTime = () => Date.parse('2026-03-11T12:00');
  return launchAppAs(user, route, device);
}

/** Sets the start and the end of the time entry form, each as `HH:mm`. */
export async function pickEntryTimes(startTime: string, endTime: string): Promise<void> {
  await pickDateTime('Start', `2001-01-15T${startTime}`);
  await pickDateTime('End', `2001-01-15T${endTime}`);
}

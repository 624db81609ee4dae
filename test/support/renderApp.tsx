import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { createApp } from '@/createApp';
import type { User } from '@/domain/entities/user';

import { FAKE_VIEWS } from './fakes/fakeViews';
import { createTestClient } from './testClient';
import { createTestDevice, type TestDevice } from './testDevice';

const routeContext = getMockContext('./app');
// With a cold transform cache, loading the screens takes long enough to time out the app's first request.
for (const routePath of routeContext.keys()) routeContext(routePath);

function closeApp(): void {
  if (!screen.isDetached) screen.unmount();
}

/** Mounts the production tree on `device`, after closing the app that is on screen. */
export async function renderApp(device: TestDevice): Promise<void> {
  closeApp();
  const App = createApp({ ...device, ...FAKE_VIEWS }, routeContext);
  render(<App />);
  await screen.findAllByRole('heading');
}

/** Runs `action`, and renders the updates that it causes at once or in microtasks. */
export async function performAction(action: () => unknown): Promise<void> {
  await act(async () => {
    await action();
  });
}

export async function navigateTo(route: Href): Promise<void> {
  await performAction(() => router.navigate(route));
}

/** Signs `user` in, syncs once, and opens the app at `route`. */
export async function launchAppAs(
  user: User,
  route?: Href,
  device = createTestDevice(),
): Promise<TestDevice> {
  closeApp();
  await (await createTestClient(user, device)).close();
  await renderApp(device);
  await screen.findByRole('button', { name: 'Synced' });
  if (route) await navigateTo(route);
  return device;
}

/** Presses the enabled control with this accessible name, the topmost if there are several. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const control = (await screen.findAllByRole(role, { name, disabled: false, busy: false })).at(-1);
  if (control) await performAction(() => fireEvent.press(control));
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await performAction(() => fireEvent.changeText(input, text));
}

/** Chooses `optionLabel` in a `SelectField`. */
export async function selectOption(fieldLabel: string, optionLabel: string): Promise<void> {
  await press(fieldLabel);
  await press(optionLabel, 'radio');
}

/** Sets a `DateField` or `TimeField` to a local date and time, such as `2027-02-01T00:30`. */
export async function pickDateTime(fieldLabel: string, localDateTime: string): Promise<void> {
  await press(fieldLabel);
  await enterText('Picker value', localDateTime);
  if (FAKE_VIEWS.dateTimePicker.presentation === 'inline') await press('Done');
}

export async function setConnected(device: TestDevice, isConnected: boolean): Promise<void> {
  await performAction(() => device.network.setConnected(isConnected));
}

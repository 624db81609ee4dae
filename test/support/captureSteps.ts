import { screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '@/domain/capture/geometry';

import { enterText, performAction, press } from './renderApp';

const SIGNATURE_POINTS = [
  { x: 20, y: 120 },
  { x: 60, y: 40 },
  { x: 110, y: 130 },
  { x: 240, y: 70 },
];

/** From the form, takes photos for the field with `label` and returns to the form. */
export async function takePhoto(label: string, shotCount: number = 1): Promise<void> {
  await press(`Add photo: ${label}`);
  for (let shotIndex = 0; shotIndex < shotCount; shotIndex += 1) await press('Take photo');
  await press('Done');
}

/** Waits until the thumbnail with this accessible name shows a file, and returns the file's URI. */
export function findImageUri(name: string): Promise<string> {
  return waitFor(() => {
    const image = within(screen.getByLabelText(name)).UNSAFE_getByType(Image);
    return (image.props as { source: { uri: string } }).source.uri;
  });
}

/** Draws one stroke on the signature pad. */
export async function drawStroke([firstPoint, ...laterPoints]: Point[] = SIGNATURE_POINTS): Promise<void> {
  await screen.findByLabelText('Signature pad');
  await performAction(() =>
    fireGestureHandler<PanGesture>(getByGestureTestId('signature-pad'), [
      { ...firstPoint, state: State.BEGAN },
      { ...firstPoint, state: State.ACTIVE },
      ...laterPoints,
      { state: State.END },
    ]),
  );
}

/** From the form, passes the summary of the signature field with `label`. */
export async function openSignaturePad(label: string): Promise<void> {
  await press(`Sign: ${label}`);
  await press('Continue to sign');
}

/** From the form, signs the field with `label` and returns to the form. `signer` overrides what is prefilled. */
export async function signField(label: string, signer: { name?: string; role?: string } = {}): Promise<void> {
  await openSignaturePad(label);
  if (signer.name) await enterText('Name', signer.name);
  if (signer.role) await enterText('Role', signer.role);
  await drawStroke();
  await press('Save signature');
  await screen.findByRole('button', { name: `Sign again: ${label}` });
}

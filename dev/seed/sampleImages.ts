import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../backend/paths';

export const SAMPLE_IMAGE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/seed/images');

/** `dev/scripts/renderSampleImages.ts` renders each file from the SVG of the same name. */
export const SAMPLE_IMAGE_NAMES = [
  'bathroom.jpg',
  'cleared-path.jpg',
  'cracked-tile.jpg',
  'drill-holes.jpg',
  'electricity-meter.jpg',
  'kitchen.jpg',
  'living-room.jpg',
  'raised-paving.jpg',
  'scaffolding.jpg',
  'signature-customer.png',
  'signature-staff.png',
  'stairwell.jpg',
  'water-meter.jpg',
] as const;
export type SampleImageName = (typeof SAMPLE_IMAGE_NAMES)[number];

export function readSampleImage(imageName: SampleImageName): Buffer {
  return readFileSync(path.join(SAMPLE_IMAGE_DIRECTORY, imageName));
}

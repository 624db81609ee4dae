import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../backend/paths';

export const PICTURE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/seed/pictures');

/** `dev/scripts/renderPictures.ts` renders each file from the SVG of the same name. */
export const PICTURE_FILES = [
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
export type PictureFile = (typeof PICTURE_FILES)[number];

export function readPicture(pictureFile: PictureFile): Buffer {
  return readFileSync(path.join(PICTURE_DIRECTORY, pictureFile));
}

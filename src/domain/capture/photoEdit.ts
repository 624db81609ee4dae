import { clamp, fitSize, type Point, type Size } from './geometry';

export const MAX_PHOTO_EDGE_PX = 2000;
export const JPEG_QUALITY = 0.8;
const MIN_CROP_FRACTION = 0.15;

/** Edge positions as fractions of the image's width and height. */
export interface CropRegion {
  left: number;
  top: number;
  right: number;
  bottom: number;
}
export type CropEdge = keyof CropRegion;

export interface PhotoEdit {
  /** Clockwise: 0, 90, 180 or 270. */
  rotationDegrees: number;
  /** Refers to the rotated image. */
  crop: CropRegion;
}

export const NO_EDIT: PhotoEdit = { rotationDegrees: 0, crop: { left: 0, top: 0, right: 1, bottom: 1 } };

/** Rotates by 90 degrees clockwise. The crop keeps the same part of the image. */
export function rotateEdit({ rotationDegrees, crop }: PhotoEdit): PhotoEdit {
  return {
    rotationDegrees: (rotationDegrees + 90) % 360,
    crop: { left: 1 - crop.bottom, top: crop.left, right: 1 - crop.top, bottom: crop.right },
  };
}

/** Moves `edges` by `delta`, a fraction of the image size. */
export function resizeCrop(crop: CropRegion, edges: readonly CropEdge[], delta: Point): CropRegion {
  const movedEdges: CropRegion = {
    left: clamp(crop.left + delta.x, 0, crop.right - MIN_CROP_FRACTION),
    top: clamp(crop.top + delta.y, 0, crop.bottom - MIN_CROP_FRACTION),
    right: clamp(crop.right + delta.x, crop.left + MIN_CROP_FRACTION, 1),
    bottom: clamp(crop.bottom + delta.y, crop.top + MIN_CROP_FRACTION, 1),
  };
  return edges.reduce((region, edge) => ({ ...region, [edge]: movedEdges[edge] }), crop);
}

/** Moves the whole region by `delta`, a fraction of the image size. */
export function moveCrop({ left, top, right, bottom }: CropRegion, delta: Point): CropRegion {
  const x = clamp(delta.x, -left, 1 - right);
  const y = clamp(delta.y, -top, 1 - bottom);
  return { left: left + x, top: top + y, right: right + x, bottom: bottom + y };
}

/** Rounds the edges and not the size, so that the result never exceeds `size`. */
export function getCropRectangle(crop: CropRegion, size: Size): Point & Size {
  const x = Math.round(crop.left * size.width);
  const y = Math.round(crop.top * size.height);
  return {
    x,
    y,
    width: Math.round(crop.right * size.width) - x,
    height: Math.round(crop.bottom * size.height) - y,
  };
}

/** Returns the size with a longest edge of `maxEdgePx`, or null if `size` does not exceed it. */
export function getReducedSize(size: Size, maxEdgePx: number): Size | null {
  if (Math.max(size.width, size.height) <= maxEdgePx) return null;
  const { width, height } = fitSize(size, { width: maxEdgePx, height: maxEdgePx });
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}

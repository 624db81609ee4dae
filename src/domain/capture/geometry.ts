export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns the largest size within `bounds` that has the aspect ratio of `size`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

export function rotateSize({ width, height }: Size, rotationDegrees: number): Size {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

import type { Point, Size } from '@/domain/capture/geometry';

// These functions are worklets, because gesture callbacks run on the UI thread.

const MAX_SCALE = 6;

/** A scale around the center of the viewport, followed by a translation. */
export type Zoom = Record<'scale' | 'x' | 'y', number>;

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

export interface ZoomBounds {
  viewport: Size;
  /** The size of the image at scale 1. */
  content: Size;
}

function limitOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = (contentLength - viewportLength) / 2;
  return maxOffset > 0 ? Math.min(Math.max(offset, -maxOffset), maxOffset) : 0;
}

/** Moves the image by `delta`, until its edge reaches the edge of the viewport. */
export function panZoom({ scale, x, y }: Zoom, delta: Point, { viewport, content }: ZoomBounds): Zoom {
  'worklet';
  return {
    scale,
    x: limitOffset(x + delta.x, content.width * scale, viewport.width),
    y: limitOffset(y + delta.y, content.height * scale, viewport.height),
  };
}

/** Multiplies the scale by `factor`. The part of the image under `focalPoint` stays there. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, bounds: ZoomBounds): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const delta = {
    x: (bounds.viewport.width / 2 + zoom.x - focalPoint.x) * growth,
    y: (bounds.viewport.height / 2 + zoom.y - focalPoint.y) * growth,
  };
  return panZoom({ scale, x: zoom.x, y: zoom.y }, delta, bounds);
}

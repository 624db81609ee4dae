import type { Point } from './geometry';

/** Less than this, in dp, is an accidental touch. */
const MIN_SIGNATURE_LENGTH = 40;

/** The points from touching the pad to lifting the finger. */
export type Stroke = readonly Point[];

/** Appends `point` to the last stroke. The other strokes keep their references. */
export function appendPoint(strokes: readonly Stroke[], point: Point): Stroke[] {
  return [...strokes.slice(0, -1), [...(strokes.at(-1) ?? []), point]];
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/**
 * Returns SVG path data without corners: each point is the control point of a curve that ends halfway to the
 * next. A single point gives a path of length zero, which a round line cap shows as a dot.
 */
export function createStrokePath(stroke: Stroke): string {
  return stroke
    .map((point, pointIndex) => {
      const nextPoint = stroke[pointIndex + 1];
      const start = pointIndex === 0 ? `M${formatPoint(point)}` : '';
      if (!nextPoint) return `${start}L${formatPoint(point)}`;
      const midpoint = { x: (point.x + nextPoint.x) / 2, y: (point.y + nextPoint.y) / 2 };
      return `${start}Q${formatPoint(point)} ${formatPoint(midpoint)}`;
    })
    .join('');
}

function measureStroke(stroke: Stroke): number {
  return stroke.reduce((length, point, pointIndex) => {
    const previousPoint = stroke[pointIndex - 1] ?? point;
    return length + Math.hypot(point.x - previousPoint.x, point.y - previousPoint.y);
  }, 0);
}

export function hasSignatureLength(strokes: readonly Stroke[]): boolean {
  return strokes.reduce((length, stroke) => length + measureStroke(stroke), 0) >= MIN_SIGNATURE_LENGTH;
}

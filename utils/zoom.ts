export interface Point {
  x: number;
  y: number;
}

/** A picture's scale, and how far its centre lies from the frame's. */
export interface Zoom extends Point {
  scale: number;
}

export const UNZOOMED: Zoom = { scale: 1, x: 0, y: 0 };
export const MOST_ZOOM = 8;

const clamp = (value: number, least: number, most: number) =>
  Math.min(Math.max(value, least), most);

/** Scales about the frame's centre, then shifts. The picture never leaves a frame of this size. */
export function zoomBy(zoom: Zoom, factor: number, size: Point, shift: Point = UNZOOMED): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MOST_ZOOM);
  const along = (axis: keyof Point) => {
    const room = (size[axis] * (scale - 1)) / 2;
    return clamp((zoom[axis] * scale) / zoom.scale + shift[axis], -room, room);
  };
  return { scale, x: along('x'), y: along('y') };
}

const spread = ([a, b]: Point[]) => (a && b ? Math.hypot(a.x - b.x, a.y - b.y) : 0) || 1;

/** One finger drags and two pinch. A finger that lands or lifts moves nothing. */
export function followFingers(zoom: Zoom, before: Point[], now: Point[], size: Point): Zoom {
  if (before.length !== now.length || now.length === 0) return zoom;
  const moved = (axis: keyof Point) =>
    now.reduce((sum, finger, index) => sum + finger[axis] - before[index]![axis], 0) / now.length;
  return zoomBy(zoom, spread(now) / spread(before), size, { x: moved('x'), y: moved('y') });
}

export type Size = { width: number; height: number };

/** `x` and `y` are the offset of the photo's center from the viewport's center. */
export type Zoom = { scale: number; x: number; y: number };

export const INITIAL_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 5;

function clampValue(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

/** Returns the size at which `photo` fits inside `viewport`. */
export function fitInside(photo: Size, viewport: Size): Size {
  const scale = Math.min(viewport.width / photo.width, viewport.height / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
}

/** Changes the scale, and keeps the point of the photo under `focus`, a viewport position, still. */
export function zoomAround(
  zoom: Zoom,
  targetScale: number,
  focus: { x: number; y: number },
  viewport: Size,
): Zoom {
  "worklet";
  const scale = clampValue(targetScale, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return { scale, x: focusX + (zoom.x - focusX) * ratio, y: focusY + (zoom.y - focusY) * ratio };
}

/** Limits the offset so that no edge of the photo moves inside the viewport's edge. */
export function clampOffset({ scale, x, y }: Zoom, fittedPhoto: Size, viewport: Size): Zoom {
  "worklet";
  const maxX = Math.max(0, (fittedPhoto.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (fittedPhoto.height * scale - viewport.height) / 2);
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}

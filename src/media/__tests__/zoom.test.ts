import { clampOffset, fitInside, INITIAL_ZOOM, MAX_SCALE, zoomAround } from "../zoom";

const VIEWPORT = { width: 400, height: 800 };
const PHOTO = { width: 400, height: 300 };

describe("fitInside", () => {
  it("fits a landscape photo to the viewport's width", () => {
    expect(fitInside({ width: 2000, height: 1500 }, VIEWPORT)).toEqual(PHOTO);
  });
});

describe("zoomAround", () => {
  it("keeps the point under the fingers still", () => {
    const zoom = zoomAround(INITIAL_ZOOM, 2, { x: 300, y: 450 }, VIEWPORT);

    expect(zoom).toEqual({ scale: 2, x: -100, y: -50 });
  });

  it.each([
    [0.2, 1],
    [50, MAX_SCALE],
  ])("limits the scale %d to %d", (targetScale, expectedScale) => {
    const { scale } = zoomAround(INITIAL_ZOOM, targetScale, { x: 0, y: 0 }, VIEWPORT);

    expect(scale).toBe(expectedScale);
  });
});

describe("clampOffset", () => {
  it("stops at the photo's edge", () => {
    expect(clampOffset({ scale: 2, x: 500, y: 0 }, PHOTO, VIEWPORT).x).toBe(200);
  });

  it("centers an axis on which the photo is smaller than the viewport", () => {
    expect(clampOffset({ scale: 2, x: 0, y: 90 }, PHOTO, VIEWPORT).y).toBe(0);
  });
});

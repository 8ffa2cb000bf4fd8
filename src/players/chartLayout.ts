export type Point = { x: number; y: number };
export type ChartSize = { width: number; height: number; inset: number };

/** A smaller range would draw one ordinary result across the chart's whole height. */
const MIN_RATING_RANGE = 60;

/** Spaces two or more `ratings` evenly from the left, centered in the height. */
export function calculateChartPoints(
  ratings: number[],
  { width, height, inset }: ChartSize,
): Point[] {
  const highestRating = Math.max(...ratings);
  const lowestRating = Math.min(...ratings);
  const middleRating = (highestRating + lowestRating) / 2;
  const verticalScale =
    (height - 2 * inset) / Math.max(highestRating - lowestRating, MIN_RATING_RANGE);
  const horizontalStep = (width - 2 * inset) / (ratings.length - 1);
  return ratings.map((rating, index) => ({
    x: inset + index * horizontalStep,
    y: height / 2 - (rating - middleRating) * verticalScale,
  }));
}

export function findNearestPointIndex(points: Point[], x: number): number {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}

export function createLinePath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x},${y}`).join(" L")}`;
}

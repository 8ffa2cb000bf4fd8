import { calculateChartPoints, findNearestPointIndex } from "../chartLayout";

const SIZE = { width: 220, height: 120, inset: 10 };

describe("calculateChartPoints", () => {
  it("spans the area inside the inset", () => {
    expect(calculateChartPoints([1500, 1600, 1550], SIZE)).toEqual([
      { x: 10, y: 110 },
      { x: 110, y: 10 },
      { x: 210, y: 60 },
    ]);
  });

  it("centers an unchanged rating", () => {
    expect(calculateChartPoints([1500, 1500], SIZE).map(({ y }) => y)).toEqual([60, 60]);
  });
});

describe("findNearestPointIndex", () => {
  it.each([
    [-40, 0],
    [130, 1],
    [500, 2],
  ])("maps x = %i to index %i", (x, expectedIndex) => {
    const points = calculateChartPoints([1500, 1600, 1550], SIZE);

    expect(findNearestPointIndex(points, x)).toBe(expectedIndex);
  });
});

import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { calculatePayouts, sumStakes } from "./rules.ts";

const stakesArbitrary = fc
  .array(fc.record({ side: fc.constantFrom("A", "B"), stake: fc.integer({ min: 10, max: 500 }) }), {
    maxLength: 40,
  })
  .filter((stakes) => stakes.some(({ side }) => side === "A"));

describe("calculatePayouts", () => {
  it("gives the leftover coin to the largest fraction", () => {
    const stakes = [
      { side: "A", stake: 100 },
      { side: "A", stake: 200 },
      { side: "B", stake: 100 },
    ];

    expect(calculatePayouts(stakes, "A")).toEqual([133, 267, 0]);
  });

  it("gives the leftover coin to the earliest of equal fractions", () => {
    const stakes = [
      { side: "B", stake: 11 },
      { side: "A", stake: 10 },
      { side: "A", stake: 10 },
    ];

    expect(calculatePayouts(stakes, "A")).toEqual([0, 16, 15]);
  });

  it("pays out the pool exactly", () => {
    const property = fc.property(stakesArbitrary, (stakes) => {
      const total = calculatePayouts(stakes, "A").reduce((sum, payout) => sum + payout, 0);

      expect(total).toBe(sumStakes(stakes));
    });

    fc.assert(property, { seed: 1 });
  });

  it("pays each stake within one coin of its exact share", () => {
    const property = fc.property(stakesArbitrary, (stakes) => {
      const multiplier = sumStakes(stakes) / sumStakes(stakes.filter(({ side }) => side === "A"));

      const payouts = calculatePayouts(stakes, "A");

      for (const [index, { side, stake }] of stakes.entries()) {
        const exactShare = side === "A" ? stake * multiplier : 0;
        expect(Math.abs(payouts[index] - exactShare)).toBeLessThan(1);
      }
    });

    fc.assert(property, { seed: 1 });
  });
});

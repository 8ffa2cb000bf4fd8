import fc from "fast-check";
import { splitLinks } from "../room/links";

describe("splitLinks", () => {
  it.each([
    ["See https://example.com/a?b=1.", "https://example.com/a?b=1"],
    ["(www.example.com)", "https://www.example.com"],
    ["Https://example.com/Padel", "https://example.com/Padel"],
    ["https://en.wikipedia.org/wiki/Ace_(tennis)!", "https://en.wikipedia.org/wiki/Ace_(tennis)"],
    ["הרשמה: https://example.com, תודה", "https://example.com"],
  ])("finds the address in %s", (text, expectedUrl) => {
    expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual([expectedUrl]);
  });

  it.each(["javascript:alert(1)", "<b>6-3 6-4</b>", "awww.so close", "www..."])(
    "leaves %s as text",
    (text) => {
      expect(splitLinks(text)).toEqual([{ text, url: null }]);
    },
  );

  it("keeps every character", () => {
    const fragments = fc.array(fc.oneof(fc.string(), fc.constantFrom("https://a.b", "www.", ")")));

    fc.assert(
      fc.property(fragments, (parts) => {
        const joinedParts = splitLinks(parts.join("")).map(({ text }) => text);
        expect(joinedParts.join("")).toBe(parts.join(""));
      }),
      { seed: 1 },
    );
  });
});

import { parseStake } from "../stake";

it.each(["200", " 200 ", "٢٠٠", "۲۰۰", "0200", "200,0", "200.00", "\u200f200"])(
  "reads %j as 200",
  (text) => {
    expect(parseStake(text)).toBe(200);
  },
);

it.each(["", "12,5", "-20", "1e2", "1,000", "many"])("reads no whole number in %j", (text) => {
  expect(parseStake(text)).toBeNull();
});

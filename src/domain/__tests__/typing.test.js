import * as fc from "fast-check";
import { FIELDS } from "../fields";
import { readField } from "../readField";
import { parseDecimal, parseGravity } from "../typedNumber";
import { numberText, toShown, toStored, weightText } from "../units";

const fields = Object.entries(FIELDS);
const REFUSED = { error: expect.stringMatching(/\w/) };

test.each([
  ["4,5", 4.5],
  [" 4.5 ", 4.5],
  [".5", 0.5],
  ["4.", 4],
  ["", null],
  ["1,250", null],
])("%j reads as %p", (text, value) => {
  expect(parseDecimal(text)).toBe(value);
});

test("1,250 is a decimal where the comma is the decimal mark", () => {
  expect(parseDecimal("1,250", { decimalComma: true })).toBe(1.25);
});

test.each(["1.050", "1,050", "1050"])("%s is a gravity", (text) => {
  expect(parseGravity(text)).toBe(1.05);
});

test("small amounts keep their precision", () => {
  expect(weightText(0.0019, "us")).toBe("0.07 oz");
});

test.each(fields.filter(([, field]) => !field.quantity))("%s has a length limit", (_, field) => {
  expect(readField(field, "🍺".repeat(field.maxLength)).error).toBeUndefined();
  expect(readField(field, "a".repeat(field.maxLength + 1))).toEqual(REFUSED);
});

describe.each(["metric", "us"])("in %s units", (units) => {
  test.each(fields.filter(([, field]) => field.quantity))(
    "%s refuses bad input and converts both ways",
    (_, field) => {
      const { quantity, min, max } = field;
      const read = (text) => readField(field, text, { units });
      for (const text of ["4.5kg", "1.2.3", "1e3", "Infinity", "NaN", "-1", "99999999"])
        expect(read(text)).toEqual(REFUSED);
      expect(read(" ")).toEqual(field.optional ? { value: null } : REFUSED);
      expect(read(numberText(max, quantity, units)).value / max).toBeCloseTo(1, 2);
      fc.assert(
        fc.property(fc.double({ min, max, noNaN: true }), (value) => {
          expect(toStored(toShown(value, quantity, units), quantity, units)).toBeCloseTo(value, 8);
        }),
        { seed: 1, numRuns: 20 },
      );
    },
  );
});

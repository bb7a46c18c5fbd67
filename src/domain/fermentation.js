import { asDisplayed } from "./styleFit.js";

// In floating point, 1.012 <= 1.011 + 0.001 is false.
const wholePoints = (sg) => Math.round(asDisplayed("fg", sg) * 1000);

export const latestReading = (readings) =>
  readings.reduce(
    (latest, next) => (!latest || next.takenAt >= latest.takenAt ? next : latest),
    null,
  );

export function isTargetReached(readings, predictedFg) {
  const latest = latestReading(readings);
  if (!latest || predictedFg === null) return false;
  return wholePoints(latest.sg) <= wholePoints(predictedFg) + 1;
}

import { BLANK } from "../constants/labels.js";
import { roundTo } from "../utils/numbers.js";

const DECIMALS = { og: 3, fg: 3, abv: 1, ibu: 1, srm: 1 };

export const asDisplayed = (stat, value) => roundTo(value, DECIMALS[stat]);

export function statText(stat, value) {
  if (value == null) return BLANK;
  return asDisplayed(stat, value).toFixed(DECIMALS[stat]) + (stat === "abv" ? "%" : "");
}

export const styleRange = (style, stat) => [style[`${stat}Min`], style[`${stat}Max`]];

export function styleRangeText(style, stat) {
  const ends = styleRange(style, stat);
  const isGravity = DECIMALS[stat] === 3;
  const range = ends.map((end) => (isGravity ? statText(stat, end) : end)).join("–");
  return stat === "abv" ? `${range}%` : range;
}

/** "low", "in range" or "high", judged on the figure that the brewer sees; null without one. */
export function styleVerdict(style, stat, value) {
  if (value == null || !style) return null;
  const [min, max] = styleRange(style, stat);
  const shown = asDisplayed(stat, value);
  if (shown < min) return "low";
  return shown > max ? "high" : "in range";
}

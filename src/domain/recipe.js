import { PHASES, STATUSES } from "../constants/labels.js";
import { pick } from "../utils/objects.js";
import { FIELDS } from "./fields.js";

/** What the editor sets, beside lines and mash steps. */
export const PLAN_KEYS = [
  "name",
  "method",
  "styleId",
  "batchL",
  "boilL",
  "boilMin",
  "efficiencyPct",
];

export const METHOD_DEFAULTS = {
  allGrain: { batchL: 20, boilL: 25, boilMin: 60 },
  extract: { batchL: 20, boilL: 25, boilMin: 60 },
  kit: { batchL: 23, boilL: 4, boilMin: 0 },
};

/** The parts of a brew session that are choices made ahead, not measurements. */
const SESSION_PLAN_KEYS = ["mashWaterL", "retentionLPerKg", "fermentationType"];

const STATUS_ORDER = Object.keys(STATUSES);

export const blankRecipe = (method, efficiencyPct) => ({
  name: "",
  method,
  styleId: null,
  ...METHOD_DEFAULTS[method],
  efficiencyPct,
  lines: [],
  mashSteps: [],
});

/** Status only moves forward. */
export const laterStatus = (a, b) => (STATUS_ORDER.indexOf(a) > STATUS_ORDER.indexOf(b) ? a : b);

/** A kit has no timer or pre-boil, so its first sign of being brewed is its measured OG. */
export const isWortMeasured = ({ preBoilL, preBoilSG, measuredOG }) =>
  (preBoilL ?? preBoilSG ?? measuredOG) != null;

/** The recipe without anything recorded while brewing it. */
export const unbrewed = (recipe) => ({
  ...pick(recipe, [...PLAN_KEYS, "lines", "mashSteps", "guide", "sourceBuiltInId"]),
  session: pick(recipe.session ?? {}, SESSION_PLAN_KEYS),
});

export const hasMeasurements = ({ session, tasting }, readings) =>
  Boolean(tasting) ||
  readings.length > 0 ||
  Object.entries(session).some(([key, value]) => value != null && !SESSION_PLAN_KEYS.includes(key));

/** "Porter (copy)", shortened if need be to stay a valid name. */
export function nameWithSuffix(name, suffix) {
  const ending = ` (${suffix})`;
  return [...name].slice(0, FIELDS.name.maxLength - ending.length).join("") + ending;
}

/** Where brew day starts: extracts and kits skip what they do not need. */
export function firstPhase({ method, mashSteps }) {
  if (method === "allGrain" || mashSteps.length > 0) return "mash";
  return method === "kit" ? "fermenter" : "boil";
}

/** Where the session records that a timer ran to its end, once that timer is cleared. */
export const FINISHED_AT = { mash: "mashedAt", boil: "boiledAt" };

function brewDayPhase(recipe, timer) {
  const { measuredOG, wortL, waterAddedL, preBoilSG } = recipe.session;
  const isOver = (kind) => timer?.kind === kind || recipe.session[FINISHED_AT[kind]] != null;
  if (timer && !timer.isFinished) return timer.kind;
  if ((measuredOG ?? wortL ?? waterAddedL) != null) return "fermentation";
  if (isOver("boil")) return phaseAfter(recipe, "boil");
  if (preBoilSG != null) return "boil";
  return isOver("mash") ? phaseAfter(recipe, "mash") : firstPhase(recipe);
}

/**
 * The phase to work on next, or null when the beer has been tasted. `timer` is the recipe's latest,
 * if any, as `{kind, isFinished}`.
 */
export function nextPhase(recipe, { isFermented, timer }) {
  if (recipe.status === "tasted") return null;
  if (recipe.status === "bottled") return "tasting";
  if (recipe.status === "fermenting") return isFermented ? "bottling" : "fermentation";
  return brewDayPhase(recipe, timer);
}

/** The phase that follows `phase`. After a steep there is nothing to filter or measure. */
export function phaseAfter({ method }, phase) {
  if (phase === "mash" && method !== "allGrain") return firstPhase({ method, mashSteps: [] });
  const phases = Object.keys(PHASES);
  return phases[phases.indexOf(phase) + 1];
}

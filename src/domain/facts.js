// A recipe's plan and record as `[label, text]` pairs, shared by the screens and the email.
import { FERMENTATION_TYPES, SUGAR_TYPES, TASTING_CRITERIA } from "../constants/labels.js";
import { dateText } from "../utils/dates.js";
import { counted, roundTo } from "../utils/numbers.js";
import { batchFigures, fermenterVolumes, pitchFigures } from "./batch.js";
import { actualEfficiencyPct, mashWater, measuredPreBoilGravity } from "./mash.js";
import { bottlingSugarGrams } from "./priming.js";
import { gramsText, quantityText } from "./units.js";

/** Makes pairs from `[label, value, quantity]` rows, leaving out those with no value. */
const factsIn = (units, rows) =>
  rows
    .filter(([, value]) => value != null && value !== false)
    .map(([label, value, quantity]) => [
      label,
      quantity ? quantityText(value, quantity, units) : value,
    ]);

export const cellsText = (cells) => `${roundTo(cells, cells < 10 ? 1 : 0)} billion`;

export const mashStepFacts = ({ mashSteps }, units) =>
  mashSteps.map(({ tempC, minutes }, index) => [
    `Step ${index + 1}`,
    `${quantityText(tempC, "temperature", units)} for ${minutes} min`,
  ]);

export const mashTitle = ({ method }) => (method === "allGrain" ? "Mash" : "Steep");

export function waterFacts(recipe, units) {
  const { method, batchL, boilL, boilMin, efficiencyPct } = recipe;
  const { grainKg, mashWaterL } = mashWater(recipe);
  const isAllGrain = method === "allGrain";
  return factsIn(units, [
    ["Batch volume", batchL, "volume"],
    ["Mash and sparge water", isAllGrain && mashWaterL, "volume"],
    [method === "kit" ? "Hot mix volume" : "Boil volume", boilL, "volume"],
    ["Boil time", boilMin > 0 && boilMin, "minutes"],
    ["Top-up water", boilL < batchL && batchL - boilL, "volume"],
    [isAllGrain ? "Efficiency" : "Steeping yield", grainKg > 0 && efficiencyPct, "percent"],
  ]);
}

export const guideFacts = ({ guide }, units) =>
  factsIn(units, [
    ["Ferment at", guide.fermentTempC, "temperature"],
    ["Time in the fermenter", counted(guide.fermentDays, "day")],
    ["Substitute yeast", guide.substituteYeast],
    ["Carbonation (CO₂)", guide.co2Vol, "co2"],
    ["Ready to drink in", counted(guide.weeksToReady, "week")],
  ]);

function fermenterRows(recipe) {
  const { session } = recipe;
  const volumes = fermenterVolumes(recipe);
  const isEntered = (session.wortL ?? session.waterAddedL) != null;
  return [
    ["Wort before water", isEntered && volumes.wortL, "volume"],
    ["Water added", isEntered && volumes.waterAddedL, "volume"],
    ["Measured OG", session.measuredOG, "gravity"],
  ];
}

function pitchingRows(recipe, units) {
  const { fermentationType, cells, grams } = pitchFigures(recipe);
  return [
    ["Fermentation type", FERMENTATION_TYPES[fermentationType]],
    ["Minimum cells", cellsText(cells)],
    ["As dry yeast", gramsText(grams, units)],
  ];
}

function bottlingRows({ session }, units) {
  return [
    ["Bottled", dateText(session.bottledAt)],
    ["Final gravity", session.bottlingFG, "gravity"],
    ["Beer volume", session.bottlingL, "volume"],
    ["Highest temperature", session.bottlingTempC, "temperature"],
    ["Target CO₂", session.co2Vol, "co2"],
    [SUGAR_TYPES[session.sugarType], gramsText(bottlingSugarGrams(session), units)],
  ];
}

const tastingRows = (tasting) => [
  ...Object.entries(TASTING_CRITERIA).map(([key, label]) => [label, `${tasting[key]} of 5`]),
  ["Comment", tasting.comment || null],
];

/** What has been recorded at each phase, by phase. */
export function recordFacts(recipe, readings, units) {
  const { session, tasting, status } = recipe;
  const isFiltered = (session.mashWaterL ?? session.retentionLPerKg) != null;
  const isPitched = session.fermentationType != null || !["draft", "brewing"].includes(status);
  const { retainedL, runoffL } = mashWater(recipe);
  return {
    filter: factsIn(units, [
      ["Retained in the grain", isFiltered && retainedL, "volume"],
      ["Expected runoff", isFiltered && runoffL, "volume"],
    ]),
    preBoil: factsIn(units, [
      ["Measured volume", session.preBoilL, "volume"],
      ["Measured gravity", measuredPreBoilGravity(session), "gravity"],
      ["Actual efficiency", actualEfficiencyPct(recipe), "percent"],
    ]),
    fermenter: factsIn(units, fermenterRows(recipe)),
    pitching: factsIn(units, isPitched ? pitchingRows(recipe, units) : []),
    fermentation: factsIn(units, [
      ["Predicted FG", readings.length > 0 && batchFigures(recipe).predictedFg, "gravity"],
      ["Readings", readings.length > 0 && String(readings.length)],
    ]),
    bottling: factsIn(units, session.bottledAt ? bottlingRows(recipe, units) : []),
    tasting: factsIn(units, tasting ? tastingRows(tasting) : []),
  };
}

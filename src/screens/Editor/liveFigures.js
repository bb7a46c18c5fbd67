// Worked out once for each keystroke, however many parts of the editor show them.
import { contributionTexts, lineRemark } from "../../domain/lineText";
import { recipeStats } from "../../domain/recipeStats";
import { perObject } from "../../utils/objects";

export const liveStats = perObject(({ live }) => live && recipeStats(live));

const liveContributions = perObject(({ live }) => {
  const texts = live ? contributionTexts(live) : [];
  return new Map(texts.map((text, index) => [live.lines[index].id, text]));
});

export const contributionOf = (result, lineId) => liveContributions(result).get(lineId);

export function remarkOf({ live }, lineId) {
  const line = live?.lines.find(({ id }) => id === lineId);
  return line && lineRemark(line, live.boilMin);
}

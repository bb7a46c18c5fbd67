import { Section } from "../../components/Page";
import { LineRows } from "../../components/RecipeSheet";
import { useUnits } from "../../context/settings";
import { describeLines } from "../../domain/lineText";

/** The recipe's lines that `isShown`, so that each tab says what goes in at that point. */
export function LinesInUse({ recipe, title, isShown }) {
  const rows = describeLines(recipe, useUnits())
    .flatMap((section) => section.rows)
    .filter(isShown);
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <LineRows rows={rows} />
    </Section>
  );
}

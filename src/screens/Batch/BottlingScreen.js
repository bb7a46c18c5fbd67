import { useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { Notice } from "../../components/Notices";
import { saveBottling } from "../../context/recipes";
import { actualAbv, batchFigures } from "../../domain/batch";
import { isWellAboveTarget, latestReading } from "../../domain/fermentation";
import { DEFAULT_CO2_VOL } from "../../domain/priming";
import { BOTTLING_FIELDS, readBottlingEntries } from "../../domain/stageForms";
import { statText } from "../../domain/styleFit";
import { useEntryForm, useFormResult } from "../../hooks/useEntryForm";
import { useJournal } from "../../hooks/useRecipes";
import { gutter } from "../../theme";
import { FormEntries } from "../common/FormFields";
import { PrimingResult, SugarChoice } from "../common/Priming";
import { withRecipe } from "../common/withRecipe";
import { StagePage } from "./StagePage";

const HINTS = { bottlingL: "What goes into the bottles, not what stays with the yeast." };

const startingEntries = (recipe, readings) => ({
  bottlingFG: recipe.session.bottlingFG ?? latestReading(readings)?.sg ?? null,
  bottlingL: recipe.session.bottlingL ?? batchFigures(recipe).litres,
  bottlingTempC: recipe.session.bottlingTempC ?? null,
  co2Vol: recipe.session.co2Vol ?? recipe.guide?.co2Vol ?? DEFAULT_CO2_VOL,
  sugarType: recipe.session.sugarType ?? "dextrose",
});

export const BottlingScreen = withRecipe(function Bottling({ recipe }) {
  const { readings } = useJournal(recipe.id);
  const { og, predictedFg } = batchFigures(recipe);
  const read = useCallback((entries, typing) => readBottlingEntries(entries, typing, og), [og]);
  const form = useEntryForm({ initial: startingEntries(recipe, readings), read });
  const fg = useFormResult(form, ({ value }) => value.bottlingFG);

  return (
    <StagePage
      recipe={recipe}
      phase="bottling"
      form={form}
      save={(bottling) => saveBottling(recipe, bottling)}
      reaches="bottled"
      pinned={
        <View style={styles.results}>
          <PrimingResult
            form={form}
            facts={[["Actual ABV", fg && statText("abv", actualAbv(og, fg))]]}
          />
        </View>
      }
    >
      {fg !== null && isWellAboveTarget(fg, predictedFg) && (
        <Notice
          tone="warning"
          title="This beer may still be fermenting"
          text={`Its target is ${statText("fg", predictedFg)}. Bottle it only if the gravity has not moved for three days, or the bottles may burst.`}
        />
      )}
      <FormEntries stacked form={form} fields={BOTTLING_FIELDS} hints={HINTS} />
      <SugarChoice form={form} />
    </StagePage>
  );
});

const styles = StyleSheet.create({ results: { paddingHorizontal: gutter.row } });

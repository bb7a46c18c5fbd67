import { expectUnchangedBySaving } from "../../../test/untouchedSave";
import { builtInRecipes } from "../../context/catalogue";

test.each(builtInRecipes())("saving $name untouched in metric units changes nothing", (recipe) =>
  expectUnchangedBySaving(recipe, { units: "metric", volumeLabel: "Batch volume (L)" }),
);

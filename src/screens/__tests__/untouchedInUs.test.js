import { expectUnchangedBySaving } from "../../../test/untouchedSave";
import { builtInRecipes } from "../../context/catalogue";

test.each(builtInRecipes())("saving $name untouched in US units changes nothing", (recipe) =>
  expectUnchangedBySaving(recipe, { units: "us", volumeLabel: "Batch volume (gal)" }),
);

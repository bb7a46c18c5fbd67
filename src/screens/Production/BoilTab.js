import { WaterSection } from "../../components/RecipeSheet";
import { useUnits } from "../../context/settings";
import { RecipeTimer } from "./RecipeTimer";

export function BoilTab({ recipe }) {
  return (
    <>
      <RecipeTimer recipe={recipe} kind="boil" />
      <WaterSection recipe={recipe} units={useUnits()} />
    </>
  );
}

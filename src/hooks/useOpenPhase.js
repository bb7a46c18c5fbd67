import { useNavigation } from "@react-navigation/native";
import { phaseRoute } from "../constants/routes";

/** Moves between a recipe's phases, going back to one that is open already. */
export function useOpenPhase(recipeId) {
  const navigation = useNavigation();
  return (phase) => navigation.navigate(...phaseRoute(recipeId, phase), { pop: true });
}

import { useNavigation } from "@react-navigation/native";
import { phaseRoute, STACK_ID } from "../constants/routes";

/**
 * Moves between a recipe's phases, going back to one that is open already. Any other covers this
 * screen or, with `isLeaving`, takes its place.
 */
export function useOpenPhase(recipeId, { isLeaving = false } = {}) {
  const navigation = useNavigation();
  return (phase) => {
    const [name, params] = phaseRoute(recipeId, phase);
    const stack = navigation.getParent(STACK_ID);
    // An alert can open one recipe above another's screens, which must keep their own recipe.
    const isOpen =
      stack.getState().routes.findLast((route) => route.name === name)?.params.recipeId ===
      recipeId;
    if (isLeaving && !isOpen) stack.replace(name, params);
    else stack.navigate(name, params, { pop: isOpen });
  };
}

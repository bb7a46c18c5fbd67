import { useMemo } from "react";
import { useStore } from "../context/store";
import { orderedBy } from "../utils/ordering";

/** The brewer's recipes, the latest changed first. */
export function useRecipes() {
  const recipes = useStore((store) => store.recipes);
  return useMemo(
    () =>
      orderedBy(Object.values(recipes), ({ updatedAt }) => Date.parse(updatedAt), {
        descending: true,
      }),
    [recipes],
  );
}

export const useRecipe = (id) => useStore((store) => store.recipes[id]);

export const useJournal = (recipeId) => useStore((store) => store.journals[recipeId]);

export const useCustomIngredients = () => useStore((store) => store.ingredients);

/** How many recipes use each ingredient, by its id. */
export function useIngredientUses() {
  const recipes = useStore((store) => store.recipes);
  return useMemo(() => {
    const uses = new Map();
    for (const { lines } of Object.values(recipes)) {
      for (const id of new Set(lines.map((line) => line.ingredientId)))
        uses.set(id, (uses.get(id) ?? 0) + 1);
    }
    return uses;
  }, [recipes]);
}

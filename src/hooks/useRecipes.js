import { useMemo } from "react";
import { useStore } from "../context/store";
import { orderedBy } from "../utils/ordering";

/** The brewer's recipes, the latest changed first. */
export function useRecipes() {
  const recipes = useStore((store) => store.recipes);
  return useMemo(
    () => orderedBy(Object.values(recipes), ({ updatedAt }) => Date.parse(updatedAt), { descending: true }),
    [recipes],
  );
}

export const useRecipe = (id) => useStore((store) => store.recipes[id]);

export const useJournal = (recipeId) => useStore((store) => store.journals[recipeId]);

export const useCustomIngredients = () => useStore((store) => store.ingredients);

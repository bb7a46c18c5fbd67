// What the database holds, in memory for the screens. It changes only after a write has committed.
import { create } from "zustand";
import { openDatabase, read } from "../data/database";
import { selectIngredients } from "../data/ingredientTable";
import { selectAllRecipes } from "../data/recipeTable";
import { selectRuns } from "../data/runTable";

/** `recipes` and `journals` are keyed by recipe id. A journal loads when its recipe is opened. */
export const useStore = create(() => ({ recipes: {}, journals: {}, ingredients: [], runs: [] }));

export async function loadStore() {
  await openDatabase();
  const loaded = await read(async (db) => ({
    recipes: await selectAllRecipes(db),
    ingredients: await selectIngredients(db),
    runs: await selectRuns(db),
  }));
  useStore.setState({ ...loaded, journals: {} });
}

export const putRecipe = (recipe) =>
  useStore.setState(({ recipes }) => ({ recipes: { ...recipes, [recipe.id]: recipe } }));

export const putJournal = (recipeId, parts) =>
  useStore.setState(({ journals }) => ({
    journals: { ...journals, [recipeId]: { ...journals[recipeId], ...parts } },
  }));

import { screen } from "@testing-library/react-native";
import { fillIn, launch, openFromTab, tap, tapThrough, type } from "../../../test/app";
import { sqlite } from "../../../test/standIns/sqlite";

const openGardenHop = () => openFromTab("Settings", "Custom ingredients", "Garden hop");

beforeEach(async () => {
  await launch();
  await openFromTab("Settings", "Custom ingredients", "New custom ingredient");
  await tap("Hop", "radio");
  await fillIn({ Name: "Garden hop", "Alpha (%)": "4" });
  await tapThrough("Save", "Back");
});

test("an unused one is deleted only after confirming", async () => {
  await openGardenHop();
  await tapThrough("Delete ingredient", "Cancel");
  expect(sqlite.dump().ingredients).toHaveLength(1);
  await tapThrough("Delete ingredient", "Delete");
  expect(sqlite.dump().ingredients).toEqual([]);
  expect(screen.getByText("No custom ingredients")).toBeOnTheScreen();
});

describe("one that a recipe uses", () => {
  beforeEach(async () => {
    await openFromTab("Recipes", "Create recipe", "Add hop", "Garden hop");
    await fillIn({ Name: "Harvest", "Amount (g), Garden hop": "50" });
    await tapThrough("Save", "Back");
  });

  test("shows a count in place of Delete", async () => {
    await tapThrough("Actions for Harvest", "Duplicate");
    await openGardenHop();
    expect(screen.getByText(/^Used in 2 recipes, so it cannot be deleted/)).toBeOnTheScreen();
    expect(screen.queryByText("Delete ingredient")).toBeNull();
  });

  test("can be changed without changing the recipe", async () => {
    await openGardenHop();
    await type("Alpha (%)", "6");
    await tap("Save");
    expect(sqlite.dump()).toMatchObject({
      ingredients: [{ alphaPct: 6 }],
      recipeIngredients: [{ alphaPct: 4 }],
    });
  });

  test("can be deleted once the recipe has been", async () => {
    await tapThrough("Actions for Harvest", "Delete", "Delete");
    await openGardenHop();
    await tapThrough("Delete ingredient", "Delete");
    expect(sqlite.dump().ingredients).toEqual([]);
  });
});

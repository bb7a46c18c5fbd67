import { screen } from "@testing-library/react-native";
import { control, field, figure, openTab, relaunch, tap, type } from "../../../test/app";
import { goToPhase, openPhase } from "../../../test/brewDay";
import { hop, malt, yeast } from "../../../test/recipes";
import { sqlite } from "../../../test/standIns/sqlite";

/** 20 L at 1.050 and 34.6 IBU. */
const BITTER = { lines: [malt({ amount: 4.318 }), hop(), yeast()] };

const results = (...labels) =>
  labels.map((label) => figure(new RegExp(`^${label}: `)).replace(`${label}: `, ""));

describe("Filter", () => {
  const runoff = () => results("Retained", "Expected runoff");

  test("the water starts as the boil volume plus what the grain holds", async () => {
    await openPhase("Filter");
    expect(field("Mash and sparge water (L)")).toHaveDisplayValue("29.5");
    expect(runoff()).toEqual(["4.5 L", "25 L"]);
  });

  test("typed water and retention give the runoff, and survive a relaunch", async () => {
    await openPhase("Filter");
    await type("Mash and sparge water (L)", "30");
    await type(/^Retained by grain/, "0,8");
    await relaunch();
    await goToPhase("Filter");
    expect(runoff()).toEqual(["3.6 L", "26.4 L"]);
  });

  test("too little water is warned of, and a bad entry gives no result", async () => {
    await openPhase("Filter");
    await type("Mash and sparge water (L)", "4");
    expect(screen.getByText("The grain would soak up all of this water.")).toBeOnTheScreen();
    await type("Mash and sparge water (L)", "4 litres");
    expect(runoff()).toEqual(["—", "—"]);
  });
});

describe("Fermenter", () => {
  const diluted = () => results("Volume", "Diluted OG", "IBU");

  test("5 L of water in 20 L at 1.050 and 34.6 IBU gives 25 L at 1.040 and 27.7", async () => {
    await openPhase("Fermenter", BITTER);
    expect(diluted()).toEqual(["20 L", "1.050", "34.6"]);
    await type("Water added (L)", "5");
    expect(diluted()).toEqual(["25 L", "1.040", "27.7"]);
  });

  test("a partial boil starts with its top-up filled in, and counts it once", async () => {
    await openPhase("Fermenter", { ...BITTER, boilL: 12 });
    expect(field("Wort before water (L)")).toHaveDisplayValue("12");
    expect(field("Water added (L)")).toHaveDisplayValue("8");
    expect(results("Volume", "Diluted OG")).toEqual(["20 L", "1.050"]);
  });

  test("a dry hop is added to the recipe, and adds no bitterness", async () => {
    await openPhase("Fermenter", BITTER);
    await tap("Add dry hops");
    await tap("Add dry hop");
    await type("Search ingredients", "citra");
    await tap(/^Citra/);
    await type(/^Amount \(g\), Citra/, "50");
    await type(/^Contact \(days\), Citra/, "3");
    await tap("Save");
    expect(screen.getByText(/^Dry hop 3 days/)).toBeOnTheScreen();
    expect(results("IBU")).toEqual(["34.6"]);
    expect(sqlite.dump().recipeIngredients.filter(({ use }) => use === "dryHop")).toMatchObject([
      { amount: 0.05, timeMin: 4320 },
    ]);
  });
});

describe("Pitching", () => {
  const pitch = () => results("Minimum cells", "Dry yeast");

  test("20 L at 1.050 needs 186 billion cells as an ale, and twice that as a lager", async () => {
    await openPhase("Pitching", BITTER);
    expect(pitch()).toEqual(["186 billion", "9.3 g"]);
    expect(screen.getByText(/which is enough/)).toBeOnTheScreen();

    await tap("Lager", "radio");
    await relaunch();
    await goToPhase("Pitching");
    expect(control("Lager", "radio")).toBeChecked();
    expect(pitch()).toEqual(["372 billion", "18.6 g"]);
    expect(screen.getByText(/which is too few/)).toBeOnTheScreen();
  });

  test("a gravity measured in the fermenter replaces the recipe's", async () => {
    await openPhase("Fermenter");
    await type("Measured OG", "1050");
    await openTab("Pitching");
    expect(screen.getByText(/^For 20 L at 1\.050\. Cool the wort/)).toBeOnTheScreen();
    expect(pitch()).toEqual(["186 billion", "9.3 g"]);
  });
});

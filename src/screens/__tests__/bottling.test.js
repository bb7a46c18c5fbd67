import { screen } from "@testing-library/react-native";
import { figure, fillIn, tap, tapThrough, type } from "../../../test/app";
import { openBase } from "../../../test/brewDay";
import { malt } from "../../../test/recipes";
import { sqlite } from "../../../test/standIns/sqlite";

const WARMEST = "Highest temperature since fermentation ended (°C)";

const status = () => sqlite.dump().recipes[0].status;

test("a gravity more than 3 points above the target of 1.013 warns of bursting bottles", async () => {
  await openBase("Bottling");
  await type("Final gravity", "1.016");
  expect(screen.queryByText(/bottles may burst/)).toBeNull();
  await type("Final gravity", "1.017");
  expect(screen.getByText(/^Its target is 1.013.*bottles may burst/)).toBeOnTheScreen();
});

test("more than 3 volumes warns, and still gives the sugar", async () => {
  await openBase("Bottling");
  await fillIn({ [WARMEST]: "20", "Target CO₂ (vol)": "3" });
  expect(screen.queryByText(/^Ordinary bottles/)).toBeNull();
  await type("Target CO₂ (vol)", "3.1");
  expect(screen.getByText(/^Ordinary bottles can burst/)).toBeOnTheScreen();
  expect(figure(/^Priming sugar/)).toBe("Priming sugar: 179 g");
});

test("a final gravity above the original cannot be saved", async () => {
  await openBase("Bottling");
  await fillIn({ "Final gravity": "1.053", [WARMEST]: "20" });
  await tap("Save");
  expect(screen.getByText("This cannot be above the original gravity, 1.052.")).toBeOnTheScreen();
  expect(status()).toBe("draft");
});

test("a tasting needs all five criteria", async () => {
  await openBase("Tasting");
  await tap("Aroma, 4 stars", "radio");
  await tap("Save");
  expect(screen.getAllByText("Choose 1 to 5 stars.")).toHaveLength(4);
  expect(status()).toBe("draft");
});

test("a kit's next step asks about an unsaved bottling, and says what saving does", async () => {
  await openBase("Bottling", { method: "kit" });
  await fillIn({ "Final gravity": "1.012", [WARMEST]: "20" });
  await tap("Step 6, Tasting");
  expect(screen.getByText(/Saving marks the beer as bottled\.$/)).toBeOnTheScreen();
  await tap("Save");
  expect(status()).toBe("bottled");
  expect(screen.getByText("Step 6 of 6: Tasting")).toBeOnTheScreen();
});

test("a kit's next step asks about an unsaved reading", async () => {
  await openBase("Fermentation", { method: "kit" });
  await tap("Add reading");
  await fillIn({ Gravity: "1.012", "Temperature (°C)": "19" });
  await tapThrough("Step 5, Bottling", "Save");
  expect(sqlite.dump().readings).toMatchObject([{ sg: 1.012 }]);
  expect(screen.getByText("Step 5 of 6: Bottling")).toBeOnTheScreen();
});

test("without yeast there is no target, and no reading reaches it", async () => {
  await openBase("Fermentation", { lines: [malt()] });
  await tap("Add reading");
  await fillIn({ Gravity: "1.000", "Temperature (°C)": "19" });
  await tap("Save");
  expect(screen.getByText("Add a yeast to the recipe to get a target FG.")).toBeOnTheScreen();
  expect(screen.queryByText("Target FG reached")).toBeNull();
});

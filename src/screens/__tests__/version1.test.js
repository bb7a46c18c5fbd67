// What a brewer stored with version 1 must show whole in every later release.
import { readFileSync } from "node:fs";
import { screen } from "@testing-library/react-native";
import { control, field, figure, launch, openFromTab, tap } from "../../../test/app";
import { minutesAway } from "../../../test/brewDay";
import { scheduler } from "../../../test/standIns/notifications";
import { sqlite } from "../../../test/standIns/sqlite";

beforeEach(async () => {
  sqlite.db.exec(readFileSync(require.resolve("../../data/__tests__/version1.sql"), "utf8"));
  jest.setSystemTime(new Date("2025-03-29T02:21:00Z"));
  scheduler.permission = { granted: true };
  await launch();
});

test("a tasted batch shows its recipe and all of its record", async () => {
  await tap("Kölsch's cousin 🍺");
  expect(figure(/^This batch/)).toMatch(/^This batch: OG 1.061, FG 1.011, ABV 6.6%/);
  for (const text of ["Tasted", "Garden hop", "64 °C for 45 min", "Slow runoff", "Crisp"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(field("Notes, Recipe")).toHaveDisplayValue('First try,\nwith "garden" hops');
  expect(control("Pre-boil photo 1")).toBeOnTheScreen();
  await tap("Open Fermentation");
  expect(screen.getByLabelText("Chart of 2 readings, from 1.030 to 1.011")).toBeOnTheScreen();
});

test("its timers go on from where they were", () => {
  expect(control(/^Mash · Resin and Rind/)).toHaveTextContent(/Paused$/);
  expect(control(/^Boil · Resin and Rind/)).toHaveTextContent(/50:00$/);
  expect(control(/^Chiller/)).toHaveTextContent(/5:00$/);
  expect(minutesAway()).toEqual(expect.arrayContaining([4, 5, 49, 50]));
});

test("its kit and its custom ingredient are listed", async () => {
  await openFromTab("Kit");
  expect(screen.getByText("Turf Stack Kit Stout")).toBeOnTheScreen();
  await openFromTab("Settings", /^Custom ingredients/);
  expect(screen.getByText("In 1 recipe · Hop · 4.5% alpha")).toBeOnTheScreen();
});

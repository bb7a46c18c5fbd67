// The Reading screen on datetimepicker's own JavaScript, with only its native side replaced.
import datePicker from "@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker";
import timePicker from "@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker";
import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { field, launchWith, tap, type } from "../../../test/app";
import { baseRecipe } from "../../../test/recipes";
import { sqlite } from "../../../test/standIns/sqlite";

jest.mock("@react-native-community/datetimepicker", () =>
  jest.requireActual("@react-native-community/datetimepicker"),
);
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () => ({
  open: jest.fn(),
}));
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () => ({
  open: jest.fn(),
}));
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker",
  () => ({}),
);
jest.mock(
  "@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker",
  () => ({}),
);

const NOW = Date.parse("2025-03-01T10:00:00Z");

async function fillReading() {
  await launchWith(baseRecipe());
  await tap("Base");
  await tap("Open Fermentation");
  await tap("Add reading");
  await type("Gravity", "1.020");
  await type("Temperature (°C)", "19");
}

async function savedInstants() {
  await tap("Save");
  return sqlite.dump().readings.map(({ takenAt }) => takenAt);
}

function testIos() {
  const choose = (instant) =>
    act(async () =>
      field("Taken").props.onChange({ nativeEvent: { timestamp: Date.parse(instant) } }),
    );

  test("one picker starts at the present and sets both day and time", async () => {
    await fillReading();
    expect(field("Taken").props).toMatchObject({ mode: "datetime", date: NOW });
    await choose("2025-02-27T18:30:00Z");
    expect(await savedInstants()).toEqual(["2025-02-27T18:30:00.000Z"]);
  });

  test("a time in the future is refused", async () => {
    await fillReading();
    await choose("2025-03-01T11:00:00Z");
    expect(await savedInstants()).toEqual([]);
    expect(screen.getByText("This is in the future.")).toBeOnTheScreen();
  });
}

function testAndroid() {
  const DISMISSED = { action: "dismissedAction" };
  const answer = (action, instant) => ({ action, timestamp: Date.parse(instant), utcOffset: 0 });

  async function choose(day, time) {
    datePicker.open.mockResolvedValue(day ? answer("dateSetAction", day) : DISMISSED);
    timePicker.open.mockResolvedValue(time ? answer("timeSetAction", time) : DISMISSED);
    await fillReading();
    await tap(/^Taken/);
  }

  test("it asks for a day up to today, then for a time on that day", async () => {
    await choose("2025-02-27T10:00:00Z", "2025-02-27T18:30:00Z");
    expect(datePicker.open.mock.calls).toMatchObject([[{ value: NOW, maximumDate: NOW }]]);
    expect(timePicker.open.mock.calls).toMatchObject([
      [{ value: Date.parse("2025-02-27T10:00:00Z") }],
    ]);
    expect(await savedInstants()).toEqual(["2025-02-27T18:30:00.000Z"]);
  });

  test("dismissing the day changes nothing", async () => {
    await choose(null);
    expect(timePicker.open).not.toHaveBeenCalled();
    expect(await savedInstants()).toEqual(["2025-03-01T10:00:00.000Z"]);
  });

  test("dismissing the time keeps the chosen day", async () => {
    await choose("2025-02-27T10:00:00Z", null);
    expect(await savedInstants()).toEqual(["2025-02-27T10:00:00.000Z"]);
  });

  test("a time later today is refused", async () => {
    await choose("2025-03-01T10:00:00Z", "2025-03-01T11:00:00Z");
    expect(await savedInstants()).toEqual([]);
    expect(screen.getByText("This is in the future.")).toBeOnTheScreen();
  });
}

describe("a reading's date", Platform.select({ ios: testIos, android: testAndroid }));

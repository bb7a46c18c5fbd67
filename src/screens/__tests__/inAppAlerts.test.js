import { screen } from "@testing-library/react-native";
import { createAudioPlayer } from "expo-audio";
import { Linking } from "react-native";
import { openTab, passTime, setAppState, tap, type } from "../../../test/app";
import {
  digits,
  goHome,
  goToTimerTool,
  minutesAway,
  openPhase,
  startFreeTimer,
  tapAndConfirm,
} from "../../../test/brewDay";
import { scheduler } from "../../../test/standIns/notifications";

beforeEach(async () => {
  scheduler.grantsWhenAsked = false;
  await openPhase("Mash");
  await tap("Start mash");
});

test("the banner links to settings, and alerts are scheduled once they are allowed there", async () => {
  await tap("Open settings");
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  scheduler.permission = { granted: true, canAskAgain: false };
  await setAppState("active");
  expect(minutesAway()).toEqual([2, 3]);
  expect(screen.queryByText(/Background alerts are off/)).toBeNull();
});

test("an alert sounds once on any screen, and leads to its timer", async () => {
  await goHome();
  await passTime(130);
  expect(createAudioPlayer().play).toHaveBeenCalledTimes(1);
  await tap(/^In 1 minute: mash ends/);
  expect(digits()).toEqual(["0:50"]);
  expect(screen.queryByText("In 1 minute: mash ends")).toBeNull();
});

test("after time away, each timer says how things stand now", async () => {
  await goToTimerTool();
  await startFreeTimer("Sparge water", "1.5");
  jest.setSystemTime(Date.now() + 160_000);
  await setAppState("active");
  expect(screen.getByText("In 20 seconds: mash ends. Now: time is up")).toBeOnTheScreen();
  expect(screen.getByText("Mash · Base, Sparge water")).toBeOnTheScreen();
});

test("an edit that brings two timers due announces both", async () => {
  await openTab("Boil");
  await tap("Start boil");
  await tap("Edit recipe");
  await type("Left in boil (min), Cascade", "60");
  await type("Time (min), step 1", "1");
  await tap("Save");
  expect(screen.getByText("In 1 minute: mash ends. Add now: 30 g Cascade")).toBeOnTheScreen();
});

test("stopping a timer takes its alert away", async () => {
  await passTime(120);
  expect(screen.getByText("In 1 minute: mash ends")).toBeOnTheScreen();
  await tapAndConfirm("Stop", "Stop timer");
  expect(screen.queryByText("In 1 minute: mash ends")).toBeNull();
});

// Steps that the tests of brew day share.
import { screen } from "@testing-library/react-native";
import { launchWith, openTab, tap, type } from "./app";
import { baseRecipe, hop, malt, yeast } from "./recipes";
import { scheduler } from "./standIns/notifications";

/** From the recipe list to one of Base's production tabs. */
export async function goToPhase(phase) {
  await tap("Base");
  await tap(`Open ${phase}`);
}

/** Launches with Base, as `changes` leave it, and opens one of its phases. */
export async function openBase(phase, changes) {
  await launchWith(baseRecipe(changes));
  await goToPhase(phase);
}

/** Launches with Base, hopped at 15 minutes and mashed for 3, and opens one of its tabs. */
export async function openPhase(phase, changes) {
  const lines = [malt(), hop({ timeMin: 15 }), yeast()];
  await openBase(phase, { lines, mashSteps: [{ tempC: 66, minutes: 3 }], ...changes });
}

export async function goHome() {
  while (screen.queryByRole("button", { name: "Back" })) await tap("Back");
}

export async function goToTimerTool() {
  await goHome();
  await openTab("Tools");
  await tap(/^Timer/);
}

export async function startFreeTimer(name, minutes) {
  await type("Time (min)", minutes);
  await type("Name", name);
  await tap("Start timer");
}

/** Taps a button, then the one that confirms it. */
export async function tapAndConfirm(name, confirmation = name) {
  await tap(name);
  await tap(confirmation);
}

/** The big digits of each timer on the screen. */
export const digits = () => screen.queryAllByRole("timer").map(({ props }) => props.children);

export const minutesAway = () =>
  scheduler.pending.map(({ fireAt }) => (fireAt - Date.now()) / 60000);

export const deliveredTitles = () => scheduler.delivered.map(({ title }) => title);

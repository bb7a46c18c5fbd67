import { screen } from "@testing-library/react-native";
import { passTime, tap, type } from "../../../test/app";
import {
  deliveredTitles,
  digits,
  minutesAway,
  openPhase,
  tapAndConfirm,
} from "../../../test/brewDay";
import { hop } from "../../../test/recipes";
import { scheduler } from "../../../test/standIns/notifications";
import { sqlite } from "../../../test/standIns/sqlite";

async function startBoil(changes) {
  await openPhase("Boil", changes);
  await tap("Start boil");
}

const hoppedAt = (...times) => ({
  lines: times.map((timeMin, index) => hop({ name: ["Cascade", "Citra"][index], timeMin })),
});

test("Skip asks first, then calls for the next addition and brings the rest forward", async () => {
  await startBoil();
  await tapAndConfirm("Skip", "Cancel");
  expect(digits()).toEqual(["1:00:00"]);

  await tapAndConfirm("Skip");
  expect(digits()).toEqual(["15:00"]);
  expect(deliveredTitles()).toEqual(["Add now: 30 g Cascade"]);
  expect(minutesAway()).toEqual([14, 15]);
});

test("an addition that falls due while Skip is being confirmed is all that is skipped", async () => {
  await startBoil(hoppedAt(59));
  await passTime(58);
  await tap("Skip");
  await passTime(3);
  await tap("Skip");
  expect(digits()).toEqual(["58:59"]);
});

test("skipping while paused gives no warning of a minute that is not running", async () => {
  await startBoil(hoppedAt(15, 14));
  await tap("Pause");
  await tapAndConfirm("Skip");
  expect(deliveredTitles()).toEqual(["Add now: 30 g Cascade"]);
  expect(minutesAway()).toEqual([]);
});

test("+1 min puts off everything that is still to come", async () => {
  await startBoil();
  await tap("+1 min");
  expect(digits()).toEqual(["1:01:00"]);
  expect(minutesAway()).toEqual([45, 46, 60, 61]);
});

test("when the phone refuses new alerts, +1 min leaves none that would come a minute early", async () => {
  await startBoil();
  scheduler.isBroken = true;
  await tap("+1 min");
  expect(minutesAway()).toEqual([]);

  scheduler.isBroken = false;
  await tap("Try again");
  expect(minutesAway()).toEqual([45, 46, 60, 61]);
  expect(screen.queryByText(/could not schedule/)).toBeNull();
});

test("Stop asks first, then removes the timer and its alerts", async () => {
  await startBoil();
  await tapAndConfirm("Stop", "Cancel");
  expect(minutesAway()).toEqual([44, 45, 59, 60]);

  await tapAndConfirm("Stop", "Stop timer");
  expect([digits(), minutesAway(), sqlite.dump().timerRuns]).toEqual([[], [], []]);
  expect(screen.getByRole("button", { name: "Start boil" })).toBeOnTheScreen();
});

test("a change that cannot be stored is reported, and the timer goes on as it was", async () => {
  await startBoil();
  sqlite.shouldFail = (sql) => sql.includes("INTO timerRuns");
  await tap("Pause");
  expect(screen.getByText(/^The timer could not be changed/)).toBeOnTheScreen();
  await passTime(60);
  expect(digits()).toEqual(["59:00"]);
  expect(minutesAway()).toEqual([43, 44, 58, 59]);
});

test("an addition stays due until it is ticked off", async () => {
  await startBoil(hoppedAt(60));
  await passTime(120);
  expect(screen.getByText("Add 30 g Cascade (2 min ago)")).toBeOnTheScreen();
  await tap("Done");
  expect(screen.queryByText("Due")).toBeNull();
});

test("an edit that makes an addition overdue calls for it at once", async () => {
  await startBoil();
  await passTime(120);
  await tap("Edit recipe");
  await type("Left in boil (min), Cascade", "60");
  await tap("Save");
  expect(deliveredTitles()).toEqual(["Add now: 30 g Cascade"]);
  expect(minutesAway()).toEqual([57, 58]);
});

test("with more alerts than the phone holds, the last one that fits asks for the app", async () => {
  const lines = Array.from({ length: 32 }, (_, index) => hop({ timeMin: 3 * (index + 1) }));
  await startBoil({ boilMin: 100, lines });
  const asking = scheduler.pending.filter(({ body }) => body.includes("Open the app"));
  expect(scheduler.pending).toHaveLength(60);
  expect(asking).toEqual(scheduler.pending.slice(-1));
});

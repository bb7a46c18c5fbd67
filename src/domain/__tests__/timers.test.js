import * as fc from "fast-check";
import { baseRecipe, hop } from "../../../test/recipes";
import { reconcile } from "../timerAlerts";
import { boilAlerts, boilCues } from "../timerPlan";
import { replan } from "../timerReplan";
import { addMinute, elapsedSec, pause, resume, startRun } from "../timerRun";

const hoppedAt = (...times) => baseRecipe({ lines: times.map((timeMin) => hop({ timeMin })) });

test.each([
  [[15], [44, 45, 59, 60]],
  [
    [60, 15],
    [0, 44, 45, 59, 60],
  ],
  [
    [15, 15],
    [44, 45, 59, 60],
  ],
])("hops at %j alert at minutes %j", (times, minutes) => {
  expect(boilAlerts(hoppedAt(...times)).map(({ atSec }) => atSec / 60)).toEqual(minutes);
});

const start = (recipe, now) =>
  startRun({ id: "run", kind: "boil", label: "Base", cues: boilCues(recipe) }, now);
const ACTIONS = {
  restart: (run, now, recipe) => start(recipe, now),
  pause: (run, now) => run && pause(run, now),
  resume: (run, now) => run && resume(run, now),
  extend: (run, now) => run && addMinute(run, now),
  edit: (run, now, recipe) => run && replan(run, recipe, now),
  delete: () => null,
  reopenApp: (run) => JSON.parse(JSON.stringify(run)),
};
const anyStep = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  waitSec: fc.nat(900),
  hopTimes: fc.array(fc.nat(70), { maxLength: 4 }),
  schedulerFails: fc.boolean(),
});

test("no sequence of changes loses, doubles or leaves an alert, or makes the clock drift", () => {
  fc.assert(
    fc.property(fc.array(anyStep, { minLength: 3, maxLength: 15 }), (steps) => {
      let now = 1_800_000_000;
      let run = start(hoppedAt(60, 15), now);
      let pending = [];
      let elapsed = 0;
      const plan = () => reconcile({ runs: run ? [run] : [], pending, now, units: "metric" });
      const sync = (limit) => {
        const { cancel, schedule } = plan();
        const added = schedule.slice(0, limit);
        const gone = [...cancel, ...added.map(({ id }) => id)];
        pending = [...pending.filter(({ id }) => !gone.includes(id)), ...added];
      };

      for (const { action, waitSec, hopTimes, schedulerFails } of steps) {
        now += waitSec;
        pending = pending.filter(({ fireAt }) => fireAt > now);
        if (run?.endsAt) elapsed = Math.min(elapsed + waitSec, run.cues.at(-1).atSec);
        if (action === "restart") elapsed = 0;
        run = ACTIONS[action](run, now, hoppedAt(...hopTimes));
        // The scheduler gives out after one alert, and the next sync has to make that good.
        if (schedulerFails) sync(1);
        sync();

        const seconds = run?.endsAt ? run.cues.flatMap(({ atSec }) => [atSec - 60, atSec]) : [];
        const expected = [...new Set(seconds)]
          .filter((sec) => sec > elapsed)
          .map((sec) => now + sec - elapsed);
        expect(pending.map(({ fireAt }) => fireAt).sort()).toEqual(expected.sort());
        expect(plan()).toEqual({ cancel: [], schedule: [] });
        expect(run && elapsedSec(run, now)).toBe(run && elapsed);
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});

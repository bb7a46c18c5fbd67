import { onForeground } from "../device/system";
import { notificationsAfter } from "../domain/timerAlerts";
import { runState } from "../domain/timerRun";
import { raiseInApp, syncAlerts, useAlerts } from "./alerts";
import { nowSec, useClock } from "./clock";
import { useSettings } from "./settings";
import { useStore } from "./store";

let timeout;

function announce(fired) {
  if (useAlerts.getState().delivery !== "granted") {
    // After a gap only the latest second is news; the timer's screen lists what was missed.
    const latest = fired.filter(({ fireAt }) => fireAt === fired.at(-1).fireAt);
    raiseInApp({ ...latest[0], title: latest.map(({ title }) => title).join(". ") });
  }
  // Makes room for alerts beyond the phone's limit, and retries any that failed.
  syncAlerts();
}

/** Moves the clock to this second, announces what fell due, and comes back while a timer runs. */
export function tick() {
  const [since, now] = [useClock.getState().now, nowSec()];
  const { runs } = useStore.getState();
  const upcoming = notificationsAfter(runs, since, useSettings.getState().units);
  const fired = upcoming.filter(({ fireAt }) => fireAt <= now);
  useClock.setState({ now });
  if (fired.length > 0) announce(fired);

  clearTimeout(timeout);
  if (runs.some((run) => runState(run, now) === "running")) {
    timeout = setTimeout(tick, 1000 - (Date.now() % 1000));
  }
}

/** Keeps the clock and the phone's alerts current from launch on. Returns how to stop. */
export function startTicker() {
  function catchUp() {
    tick();
    syncAlerts();
  }
  // What fell due while the app was closed is not replayed.
  useClock.setState({ now: nowSec() });
  catchUp();
  const stopWatchingApp = onForeground(catchUp);
  const stopWatchingUnits = useSettings.subscribe((settings, before) => {
    if (settings.units !== before.units) syncAlerts();
  });
  return () => {
    clearTimeout(timeout);
    stopWatchingApp();
    stopWatchingUnits();
  };
}

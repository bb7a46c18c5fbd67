// Which notifications the phone should hold for a set of runs, and what each one says.
import { orderedBy } from "../utils/ordering.js";
import { WARNING_SEC } from "./timerPlan.js";
import { elapsedSec, reachableCues, timedAlerts } from "./timerRun.js";
import { alertText, runTitle } from "./timerText.js";

/** iOS keeps only 64 pending notifications for an app. */
const MAX_PENDING = 60;

/** About what a phone shows of a title before cutting it. The body wraps. */
const TITLE_LENGTH = 32;

function notificationOf(run, alert, units) {
  const title = alertText(alert, units);
  const source = runTitle(run);
  const body = title.length > TITLE_LENGTH ? `${title}\n${source}` : source;
  const data = { recipeId: run.recipeId, kind: run.kind };
  return { id: alert.id, fireAt: alert.fireAt, title, body, source, data };
}

/** Notifications that fire after the instant `since`, soonest first. */
export function notificationsAfter(runs, since, units) {
  const ofRun = (run) =>
    timedAlerts(run)
      .filter((alert) => alert.fireAt > since)
      .map((alert) => notificationOf(run, alert, units));
  return orderedBy(runs.flatMap(ofRun), (notification) => notification.fireAt);
}

/** What to cancel and what to schedule so that `pending` matches the runs. */
export function reconcile({ runs, pending, now, units }) {
  const upcoming = notificationsAfter(runs, now, units);
  const wanted = upcoming.slice(0, MAX_PENDING);

  // An alert that is due but that the phone has yet to deliver must not be taken back.
  const kept = new Set(runs.flatMap((run) => run.scheduledNotificationIds));
  for (const { id } of upcoming.slice(MAX_PENDING)) kept.delete(id);

  const isPending = ({ id, title, body }) =>
    pending.some((held) => held.id === id && held.title === title && held.body === body);
  return {
    cancel: pending.map(({ id }) => id).filter((id) => !kept.has(id)),
    schedule: wanted.filter((notification) => !isPending(notification)),
  };
}

/** The cues that the brewer should have heard of by now. */
function announced(run, now) {
  if (!run) return { due: [], soon: [] };
  const atSec = elapsedSec(run, now);
  const cues = reachableCues(run).filter((cue) => cue.atSec <= atSec + WARNING_SEC);
  const due = cues.filter((cue) => cue.atSec <= atSec);
  return { atSec, due, soon: cues.slice(due.length) };
}

/**
 * What a change made at `now` adds: an alert at once for cues that it brought due or within their
 * warning, then every later alert that is new. `before` is undefined when the run starts.
 */
export function notificationsFromChange({ before, after, now, units }) {
  const [was, is] = [announced(before, now), announced(after, now)];
  const unheard = (list) => is[list].filter((cue) => !was[list].some(({ key }) => key === cue.key));
  const alert = { atSec: is.atSec, due: unheard("due"), soon: unheard("soon") };
  const id = `${after.id}@${now}+`;
  const atOnce = alert.due.length + alert.soon.length > 0 ? [{ ...alert, id, fireAt: now }] : [];
  return [
    ...atOnce.map((each) => notificationOf(after, each, units)),
    ...notificationsAfter([after], now, units).filter(
      (later) => !before?.scheduledNotificationIds.includes(later.id),
    ),
  ];
}

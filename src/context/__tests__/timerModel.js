// What a brewer expects of a timer, sharing nothing with the engine. The engine keeps instants and
// derives the time left; this keeps a countdown for each thing to do and runs them all down.
const MINUTE = 60;

const said = (items) => items.map(({ what, left }) => `${what} in ${left}`);

/** `todo` holds `{key, what, left}`, soonest first, with `left` in seconds. */
export class ModelTimer {
  todo = [];
  done = new Map();
  isPaused = false;
  isWaiting = false;
  waitsBetweenSteps = false;

  constructor(source, kind) {
    Object.assign(this, { source, kind });
  }

  get state() {
    if (this.todo.length === 0) return "finished";
    if (this.isWaiting) return "waiting";
    return this.isPaused ? "paused" : "running";
  }

  get digits() {
    return this.todo.at(this.kind === "mash" ? 0 : -1)?.left ?? 0;
  }

  /** What comes without the brewer tapping Continue. */
  get ahead() {
    if (this.isWaiting) return [];
    return this.todo.filter(({ left }) => !this.waitsBetweenSteps || left === this.todo[0].left);
  }

  get withinWarning() {
    return this.ahead.filter(({ left }) => left <= MINUTE);
  }

  /** Each alert to come, as the seconds until it and what it says. */
  get alerts() {
    const says = {};
    for (const { what, left } of this.isPaused ? [] : this.ahead) {
      (says[left] ??= []).push(`${what} in 0`);
      if (left > MINUTE) (says[left - MINUTE] ??= []).push(`${what} in 60`);
    }
    return Object.entries(says).map(([inSec, things]) => ({ inSec: Number(inSec), things }));
  }

  shift(seconds) {
    for (const item of this.todo) item.left += seconds;
  }

  takeDue() {
    const due = this.todo.filter(({ left }) => left <= 0);
    this.todo = this.todo.slice(due.length);
    for (const item of due) this.done.set(item.key, item);
    if (due.length > 0 && this.waitsBetweenSteps) this.isWaiting = true;
    return due;
  }

  pass(seconds) {
    if (this.state !== "running") return;
    this.shift(-Math.min(seconds, this.ahead.at(-1).left));
    this.takeDue();
  }

  /** Makes a change, and gives what the brewer must be told at once because of it. */
  change(make) {
    const warned = this.withinWarning.map(({ key }) => key);
    make();
    const due = this.takeDue();
    const soon = this.withinWarning.filter(({ key }) => !this.isPaused && !warned.includes(key));
    return said([...due, ...soon]);
  }

  /** Tapping Start is the go-ahead for the first step that takes any time. */
  start(recipe, waitsBetweenSteps) {
    this.plan(recipe);
    const due = this.takeDue();
    this.waitsBetweenSteps = waitsBetweenSteps;
    return said([...due, ...this.withinWarning]);
  }

  planBoil({ boilMin, lines }) {
    const endLeft = (this.todo.at(-1)?.left ?? 0) + (boilMin - (this.boilMin ?? 0)) * MINUTE;
    const additions = lines.map(({ id, name, amount, use, timeMin }) => ({
      key: id,
      what: `${Math.round(amount * 1000)} g ${name}`,
      timing: `${use} ${timeMin}`,
      left: Math.max(0, endLeft - (use === "boil" ? Math.min(timeMin, boilMin) * MINUTE : 0)),
    }));
    // What has gone in is asked for again only if its own time is moved into the future.
    const isToCome = ({ key, timing, left }) =>
      !this.done.has(key) || (left > 0 && timing !== this.done.get(key).timing);
    const end = { key: "end", what: "flame out", left: Math.max(0, endLeft) };
    this.todo = [...additions.filter(isToCome), end].sort((a, b) => a.left - b.left);
    for (const { key } of this.todo) this.done.delete(key);
    for (const addition of additions) {
      if (this.done.has(addition.key)) this.done.set(addition.key, addition);
    }
    this.boilMin = boilMin;
  }

  planMash({ mashSteps }) {
    const [current] = this.todo;
    const steps = mashSteps.filter(({ id }) => !this.done.has(id));
    const isCutShort = current && !this.isWaiting && steps[0]?.id !== current.key;
    if (isCutShort) steps.unshift({ id: current.key, minutes: 0, isCutShort });
    let left = 0;
    this.todo = steps.map(({ id, minutes, isCutShort }, index) => {
      const spent = id === current?.key ? current.minutes * MINUTE - current.left : 0;
      if (!isCutShort) left += Math.max(0, minutes * MINUTE - spent);
      const next = steps[index + 1];
      return { key: id, minutes, left, what: next ? `go to ${next.tempC}` : "mash ends" };
    });
  }

  plan(recipe) {
    if (this.kind === "mash") this.planMash(recipe);
    else this.planBoil(recipe);
  }
}

import { once } from "./objects.js";

const collator = once(() => new Intl.Collator("en", { sensitivity: "base", numeric: true }));

const compare = (a, b) => (typeof a === "string" ? collator().compare(a, b) : a - b);

/** A sorted copy. Items with no value come last in either direction. */
export function orderedBy(items, valueOf, { descending = false } = {}) {
  const direction = descending ? -1 : 1;
  return items
    .map((item) => ({ item, value: valueOf(item) }))
    .sort((a, b) =>
      a.value == null || b.value == null
        ? (a.value == null) - (b.value == null)
        : direction * compare(a.value, b.value),
    )
    .map(({ item }) => item);
}

export const pick = (object, keys) => Object.fromEntries(keys.map((key) => [key, object[key]]));

export const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

export const byId = (items) => new Map(items.map((item) => [item.id, item]));

/** Runs `build` on the first call only, so that start-up does not pay for it. */
export function once(build) {
  let built;
  return () => (built ??= build());
}

/** Remembers `compute`'s result for as long as its (immutable) argument lives. */
export function perObject(compute) {
  const results = new WeakMap();
  return (object) => {
    if (!results.has(object)) results.set(object, compute(object));
    return results.get(object);
  };
}

export const omit = (object, key) =>
  Object.fromEntries(Object.entries(object).filter(([other]) => other !== key));

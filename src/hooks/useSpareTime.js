import { useEffect } from "react";

/** Long enough for the screen to have been drawn. */
const DELAY_MS = 200;

const SLICE_MS = 8;

/** Calls `work` on each of `items` ahead of need, in slices that leave room for taps and frames. */
export function useSpareTime(items, work) {
  useEffect(() => {
    let next = 0;
    function slice() {
      const until = performance.now() + SLICE_MS;
      while (next < items.length && performance.now() < until) work(items[next++]);
      if (next < items.length) timeout = setTimeout(slice);
    }
    let timeout = setTimeout(slice, DELAY_MS);
    return () => clearTimeout(timeout);
  }, [items, work]);
}

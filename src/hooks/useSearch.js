import { useMemo } from "react";
import { rankedMatches } from "../utils/textSearch";
import { useSpareTime } from "./useSpareTime";

/** The `items` that match. `tiersOf` remembers its results, and is filled before the first key. */
export function useSearch(items, query, tiersOf) {
  useSpareTime(items, tiersOf);
  return useMemo(() => rankedMatches(items, query, tiersOf), [items, query, tiersOf]);
}

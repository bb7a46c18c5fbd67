import { useKeepAwake } from "expo-keep-awake";

/** Keeps the screen on while mounted. */
export function ScreenAwake() {
  useKeepAwake("timers", { suppressDeactivateWarnings: true });
  return null;
}

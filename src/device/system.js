import { randomUUID } from "expo-crypto";
import { AppState, Linking } from "react-native";
import { once } from "../utils/objects";

export const newId = randomUUID;

export const usesDecimalComma = once(() => (1.5).toLocaleString().includes(","));

export const openSystemSettings = () => Linking.openSettings();

export function onForeground(listener) {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") listener();
  });
  return () => subscription.remove();
}

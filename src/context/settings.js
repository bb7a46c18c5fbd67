import { create } from "zustand";
import { DEFAULT_SETTINGS, readSettings, writeSetting } from "../data/preferences";

export const useSettings = create(() => DEFAULT_SETTINGS);

export const useUnits = () => useSettings((settings) => settings.units);

export const loadSettings = async () => useSettings.setState(await readSettings());

export async function changeSetting(key, value) {
  await writeSetting(key, value);
  useSettings.setState({ [key]: value });
}

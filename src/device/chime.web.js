import { Asset } from "expo-asset";

/** Rejects if the page has had no tap since it loaded, when browsers forbid sound. */
export const playChime = () =>
  new Audio(Asset.fromModule(require("../../assets/chime.wav")).uri).play();

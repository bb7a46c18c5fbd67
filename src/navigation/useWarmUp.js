import { builtInRecipes } from "../context/catalogue";
import { usesDecimalComma } from "../context/device";
import { useSpareTime } from "../hooks/useSpareTime";
import { TABS } from "./HomeTabs";
import { STACK_SCREENS } from "./stackScreens";

const LOADERS = [
  builtInRecipes,
  usesDecimalComma,
  ...Object.values(STACK_SCREENS),
  ...Object.values(TABS).map((tab) => tab.load),
];

const call = (load) => load();

/** Loads what start-up left out, so that no first tap has to wait for it. */
export const useWarmUp = () => useSpareTime(LOADERS, call);

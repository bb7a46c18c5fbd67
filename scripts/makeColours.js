// Writes assets/data/colours.json: the colour of beer in a glass for SRM 0 to 60, in quarter steps.
import { writeFileSync } from "node:fs";
import { DARKEST_SHADE_SRM, SHADES_PER_SRM } from "../src/domain/colour.js";

// Beer absorbs blue most and red least. Each channel fades by the Beer–Lambert law, at rates (per
// SRM) chosen by eye to run from straw through amber and brown to black.
const CHANNELS = [
  { clear: 255, darkest: 4, rate: 0.046, hold: 2.5 },
  { clear: 250, darkest: 2, rate: 0.088, hold: 0.5 },
  { clear: 225, darkest: 2, rate: 0.3, hold: 0 },
];

const shadeAt = (srm) =>
  CHANNELS.map(({ clear, darkest, rate, hold }) =>
    Math.round(darkest + (clear - darkest) * Math.exp(-rate * Math.max(0, srm - hold))),
  );

const shades = [shadeAt(0)];
for (let step = 1; step <= DARKEST_SHADE_SRM * SHADES_PER_SRM; step++) {
  const previous = shades.at(-1);
  const shade = shadeAt(step / SHADES_PER_SRM).map((value, i) => Math.min(value, previous[i]));
  // Near black the curve moves by less than one 8-bit step, so take one from the brightest channel.
  if (shade.every((value, i) => value === previous[i])) {
    const [red, green] = shade;
    shade[green * 3 > red ? 1 : 0] -= 1;
  }
  shades.push(shade);
}

const hex = (shade) => `#${shade.map((value) => value.toString(16).padStart(2, "0")).join("")}`;
writeFileSync("assets/data/colours.json", `${JSON.stringify(shades.map(hex), null, 2)}\n`);

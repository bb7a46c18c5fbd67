// Draws the app's icons and synthesises its chime.
import { writeFileSync } from "node:fs";
import { launchChromium } from "../e2e/support/chromium.js";

/** A pint glass in a 50 × 50 box. */
const GLASS = {
  beer: "M12.9 13h24.2l-3 30.6a2.6 2.6 0 0 1-2.6 2.4h-13a2.6 2.6 0 0 1-2.6-2.4z",
  outline: "M12 4h26l-3.9 39.6a2.6 2.6 0 0 1-2.6 2.4h-13a2.6 2.6 0 0 1-2.6-2.4z",
  shine: "M17.3 17.5l1.9 22",
  foamColour: "#FFF8E7",
};

const AMBER_GLASS = `<path d="${GLASS.outline}" fill="${GLASS.foamColour}"/>
  <path d="${GLASS.beer}" fill="#F0A218"/>
  <path d="${GLASS.shine}" stroke="#fff" stroke-opacity=".55" stroke-width="1.8" stroke-linecap="round"/>
  <path d="${GLASS.outline}" fill="none" stroke="#086AB9" stroke-width="1.8" stroke-linejoin="round"/>`;

const WHITE_GLASS = `<path d="${GLASS.beer}" fill="#fff"/>
  <path d="${GLASS.outline}" fill="none" stroke="#fff" stroke-width="3"/>`;

const PICTURES = [
  { name: "icon", size: 1024, margin: 8, background: "#D0EBFF", drawing: AMBER_GLASS },
  // Android crops launcher icons and splash images to a circle, hence the wide margin.
  { name: "glass", size: 1024, margin: 20, background: "none", drawing: AMBER_GLASS },
  { name: "notification", size: 96, margin: 0, background: "none", drawing: WHITE_GLASS },
];

const browser = await launchChromium();
for (const { name, size, margin, background, drawing } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const box = [-margin, -margin, 50 + 2 * margin, 50 + 2 * margin].join(" ");
  await page.setContent(
    `<body style="margin:0;background:${background}"><svg viewBox="${box}" display="block">${drawing}</svg>`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === "none" });
}
await browser.close();

const SAMPLE_RATE = 16000;
const NOTES_HZ = [880, 1175, 1397, 880, 1175, 1397];
const NOTE_SAMPLES = SAMPLE_RATE * 0.3;

const samples = Int16Array.from({ length: NOTES_HZ.length * NOTE_SAMPLES }, (_, index) => {
  const seconds = (index % NOTE_SAMPLES) / SAMPLE_RATE;
  const hertz = NOTES_HZ[Math.floor(index / NOTE_SAMPLES)];
  return 30000 * Math.exp(-10 * seconds) * Math.sin(2 * Math.PI * hertz * seconds);
});

const words = (...values) => Buffer.from(Uint32Array.from(values).buffer);
const halves = (...values) => Buffer.from(Uint16Array.from(values).buffer);
const wav = [
  ...["RIFF", words(36 + samples.byteLength), "WAVE"],
  ...["fmt ", words(16), halves(1, 1), words(SAMPLE_RATE, SAMPLE_RATE * 2), halves(2, 16)],
  ...["data", words(samples.byteLength), samples.buffer],
];
writeFileSync("assets/chime.wav", Buffer.concat(wav.map((part) => Buffer.from(part))));

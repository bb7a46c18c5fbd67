import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";

const onPath = (name) =>
  process.env.PATH.split(path.delimiter)
    .map((folder) => path.join(folder, name))
    .find(existsSync);

/** Starts the Chromium named by $CHROMIUM, or else the one on the PATH. */
export function launchChromium() {
  const executablePath = process.env.CHROMIUM ?? onPath("chromium");
  if (!executablePath) throw new Error("Install chromium, or set CHROMIUM to a browser's path.");
  return chromium.launch({ executablePath, args: ["--disable-quic"] });
}

import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";

const onPath = (name) =>
  process.env.PATH.split(path.delimiter)
    .map((folder) => path.join(folder, name))
    .find(existsSync);

/** The Chromium named by $CHROMIUM, or else the one on the PATH. */
function launchOptions() {
  const executablePath = process.env.CHROMIUM ?? onPath("chromium");
  if (!executablePath) throw new Error("Install chromium, or set CHROMIUM to a browser's path.");
  return { executablePath, args: ["--disable-quic"] };
}

export const launchChromium = () => chromium.launch(launchOptions());

/** A browser whose storage is on disk in `folder`, where `launchChromium`'s is in memory. */
export const launchProfile = (folder, options) =>
  chromium.launchPersistentContext(folder, { ...launchOptions(), ...options });

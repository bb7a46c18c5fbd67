// Scans every screen of the web export in dist/ with axe, on the smallest phone.
import assert from "node:assert/strict";
import { it } from "node:test";
import axe from "axe-core";
import { launchChromium } from "./support/chromium.js";
import { openPhone } from "./support/phone.js";
import { serveSite } from "./support/site.js";
import { tour } from "./support/tour.js";

const GRAVE = ["serious", "critical"];

/** A dialog that is still fading in would be judged too faint. */
const FADE_MS = 300;

it("no screen has a serious accessibility fault", async (test) => {
  const [browser, site] = await Promise.all([launchChromium(), serveSite()]);
  test.after(() => browser.close().then(site.close));
  const prepare = (page) => page.addInitScript(axe.source);
  const phone = await openPhone(browser, site.url, { width: 320, prepare });

  const faults = [];
  await tour(phone, async (screen) => {
    await phone.page.waitForTimeout(FADE_MS);
    const { violations } = await phone.page.evaluate(() => globalThis.axe.run());
    for (const { id, impact, nodes } of violations) {
      if (GRAVE.includes(impact)) faults.push(`${screen}: ${id} at ${nodes[0].html}`);
    }
  });
  assert.deepEqual([...faults, ...phone.problems], []);
});

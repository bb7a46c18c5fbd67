// Photographs every screen of the web export into screenshots/<width>/. Run `npm run export` first.
import { launchChromium } from "../e2e/support/chromium.js";
import { openPhone } from "../e2e/support/phone.js";
import { serveSite } from "../e2e/support/site.js";
import { tour } from "../e2e/support/tour.js";

const [site, browser] = await Promise.all([serveSite(), launchChromium()]);

async function photograph(width) {
  const phone = await openPhone(browser, site.url, { width, deviceScaleFactor: 2 });
  await tour(phone, async (name) => {
    await phone.page.waitForTimeout(300);
    await phone.page.screenshot({ path: `screenshots/${width}/${name}.png` });
  });
  for (const problem of phone.problems) console.error(problem);
}

try {
  await Promise.all([320, 390].map(photograph));
} finally {
  await browser.close();
  site.close();
}

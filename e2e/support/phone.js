const SIZES = { 320: { width: 320, height: 568 }, 390: { width: 390, height: 844 } };

/** What a brewer can do, by the names on the screen. Screens underneath stay in the page, hidden. */
function gestures(page) {
  const visible = (locator) => locator.filter({ visible: true });
  const control = (name, role = "button") =>
    page.getByRole(role, { name, exact: typeof name === "string" }).last();
  const field = (name) => control(name, "textbox");
  return {
    control,
    field,
    tap: (name, role) => control(name, role).tap(),
    tab: (name) => control(name, "tab").tap(),
    type: (name, text) => field(name).fill(text),
    see: (text) =>
      visible(page.getByText(text, { exact: typeof text === "string" }))
        .first()
        .waitFor(),
    seeFigure: (name) => control(name, "group").waitFor(),
    figure: (name) => control(name, "group").getAttribute("aria-label"),
  };
}

/**
 * A fresh install in a phone-sized browser with touch. `problems` collects console errors and any
 * request that leaves the app's own origin.
 */
export async function openPhone(
  browser,
  url,
  { width = 390, query = "", prepare, ...options } = {},
) {
  const context = await browser.newContext({
    viewport: SIZES[width],
    hasTouch: true,
    isMobile: true,
    locale: "en-GB",
    ...options,
  });
  context.setDefaultTimeout(15000);
  const page = await context.newPage();
  const problems = [];
  page.on("pageerror", (error) => problems.push(error.stack));
  page.on("console", (message) => message.type() === "error" && problems.push(message.text()));
  context.on("request", (request) => {
    const isLocal = request.url().startsWith(url) || /^(blob|data):/.test(request.url());
    if (!isLocal) problems.push(`Request to ${request.url()}`);
  });
  await prepare?.(page);
  await page.goto(url + query);
  return { page, problems, close: () => context.close(), ...gestures(page) };
}

// Visits every screen of a fresh install, calling `visit(name)` at each.

async function library({ tap, type, see }, visit) {
  await see("No recipes yet");
  await visit("recipes-empty");
  await tap("Browse built-in recipes");
  await see(/built-in recipes/);
  await visit("library");
  await tap("Filter and sort");
  await visit("library-filters");
  await tap(/^Show \d+ recipes/);
  await type("Style, name or ingredient", "zzz");
  await visit("library-no-match");
  await type("Style, name or ingredient", "american ipa");
  await tap(/All-grain · American IPA/);
  await visit("built-in");
  await tap("Fit to my batch");
  await visit("fit");
  await tap("Add to my recipes");
  await see("Added to your recipes.");
  await visit("built-in-added");
  await tap("Open my copy");
  await visit("overview");
}

async function editor({ tap, type }, visit) {
  await tap("Edit recipe");
  await visit("editor");
  await tap(/^Style: /);
  await visit("pick-style");
  await tap("Back");
  await tap("Add yeast");
  await visit("pick-ingredient");
  await type("Search ingredients", "House strain");
  await tap(/^New custom ingredient/);
  await visit("custom-ingredient");
  await type("Attenuation (%)", "76");
  await tap("Save");
  await type("Amount (g), House strain", "4.5g");
  await tap("Back");
  await visit("editor-leaving");
  await tap("Discard");
}

async function brewDay({ tap, tab, type, see }, visit) {
  await tap("Next: Mash");
  await visit("mash");
  await tap("Start mash");
  await see("Running");
  await visit("mash-running");
  await tab("Filter");
  await visit("filter");
  await tab("Pre-boil");
  await type("Measured volume (L)", "25");
  await type("Measured gravity", "1.051");
  await visit("pre-boil");
  await tab("Boil");
  await tap("Start boil");
  await see(/^Add now/);
  await visit("boil-alert");
  await tap("Dismiss alert");
  await visit("boil");
  await tab("Fermenter");
  await type("Measured OG", "1.064");
  await visit("fermenter");
  await tap("Edit dry hops");
  await visit("dry-hops");
  await tap("Back");
  await tab("Pitching");
  await visit("pitching");
}

async function cellar({ page, tap, type, see }, visit) {
  await tap("Next: Fermentation");
  await visit("fermentation-empty");
  for (const [day, sg, tempC] of [
    [1, "1.064", "18"],
    [4, "1.028", "20"],
    [9, "1.012", "21"],
  ]) {
    await tap("Add reading");
    await type("Gravity", sg);
    await type("Temperature (°C)", tempC);
    await page.getByLabel("Taken").fill(`2025-03-0${day}T18:00`);
    if (day === 1) await visit("reading");
    await tap("Save");
  }
  await see("Target FG reached");
  await visit("fermentation");
  await tap("Next: Bottling");
  await type(/^Highest temperature/, "21");
  await visit("bottling");
  await tap("Save");
  await tap("Next: Tasting");
  for (const criterion of ["Appearance", "Aroma", "Flavour", "Mouthfeel", "Overall"]) {
    await tap(`${criterion}, 4 stars`, "radio");
  }
  await visit("tasting");
  await tap("Save");
  await see("Tasted");
  await visit("overview-tasted");
  for (let screen = 0; screen < 3; screen++) await tap("Back");
}

async function kit({ tap, tab, type }, visit) {
  await tab("Kit");
  await visit("kit-empty");
  await tap("Browse built-in kits");
  await type("Style, name or ingredient", "irish stout");
  await tap(/Kit · Irish Stout/);
  await tap("Add to my recipes");
  await tap("Open my copy");
  await tap("Edit recipe");
  await visit("kit-editor");
  await tap("Step 2, Fermenter");
  await visit("kit-fermenter");
  for (let screen = 0; screen < 4; screen++) await tap("Back");
}

async function homeTabs({ tap, tab }, visit) {
  await tab("Recipes");
  await visit("recipes");
  await tap(/^Actions for/);
  await visit("recipe-actions");
  await tap("Cancel");
  await tab("Archive");
  await visit("archive");
  await tab("Settings");
  await visit("settings");
  for (const [row, name] of [
    [/^Custom ingredients/, "custom-ingredients"],
    [/^Credits/, "credits"],
  ]) {
    await tap(row);
    await visit(name);
    await tap("Back");
  }
}

async function tools({ tap, tab }, visit) {
  await tab("Tools");
  await visit("tools");
  for (const tool of ["Hydrometer", "Dilution", "Carbonation", "Alcohol", "Colour", "Timer"]) {
    await tap(new RegExp(`^${tool} `));
    await visit(`tool-${tool.toLowerCase()}`);
    await tap("Back");
  }
  await tap(/^Scale recipe/);
  await visit("tool-scale");
  await tap(/Tasted/);
  await visit("scale");
}

export async function tour(phone, visit) {
  for (const part of [library, editor, brewDay, cellar, kit, homeTabs, tools])
    await part(phone, visit);
}

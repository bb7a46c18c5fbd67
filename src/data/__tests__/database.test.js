import { readFileSync } from "node:fs";
import { sqlite } from "../../../test/standIns/sqlite";
import { NewerDatabaseError, openDatabase, read, transaction } from "../database";
import { selectIngredients } from "../ingredientTable";
import { selectNotes, selectReadings } from "../journalTable";
import { MIGRATIONS } from "../migrations";
import { deleteRecipeRows, selectRecipe, updatePlan } from "../recipeTable";
import { selectRuns } from "../runTable";

const readRecipe = () => read((db) => selectRecipe(db, "r"));

beforeEach(async () => {
  await sqlite.reset();
  sqlite.db.exec(readFileSync(require.resolve("./version1.sql"), "utf8"));
});

test("a version 1 database opens whole", async () => {
  const before = sqlite.dump();
  await openDatabase();
  expect(sqlite.dump()).toMatchObject(before);
  expect(await readRecipe()).toMatchObject({
    name: "Kölsch",
    lines: [{ amount: 4.5 }],
    mashSteps: [{ tempC: 66 }],
    session: { measuredOG: 1.052 },
    tasting: { comment: "Crisp" },
  });
  expect(await read((db) => selectNotes(db, "r"))).toEqual({
    mash: { text: "Held well", photoNames: ["a.jpg"] },
  });
  expect(await read((db) => selectReadings(db, "r"))).toMatchObject([{ sg: 1.014 }]);
  expect(await read(selectIngredients)).toMatchObject([{ name: "Home malt" }]);
  expect(await read(selectRuns)).toMatchObject([{ remainingSec: 600, cues: [{ atSec: 3600 }] }]);
});

test("a newer database is refused and left alone", async () => {
  sqlite.db.exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  await expect(openDatabase()).rejects.toThrow(NewerDatabaseError);
  expect(sqlite.statements.filter((sql) => !sql.startsWith("PRAGMA"))).toEqual([]);
});

test("a failed write rolls back", async () => {
  await openDatabase();
  const before = sqlite.dump();
  const plan = { ...(await readRecipe()), name: "Changed", lines: [] };
  sqlite.shouldFail = (sql) => sql.includes("INSERT INTO mashSteps");
  await expect(transaction((db) => updatePlan(db, "r", plan, "2027-03-01"))).rejects.toThrow(
    "full",
  );
  expect(sqlite.dump()).toEqual(before);
});

test("a write that SQLite rolls back by itself reports its own cause", async () => {
  await openDatabase();
  const fillDisk = async (db) => {
    await db.execAsync("ROLLBACK");
    throw new Error("database or disk is full");
  };
  await expect(transaction(fillDisk)).rejects.toThrow("database or disk is full");
});

test("deleting a recipe leaves only the brewer's ingredients", async () => {
  await openDatabase();
  await transaction((db) => deleteRecipeRows(db, "r"));
  const filled = Object.entries(sqlite.dump()).filter(([, rows]) => rows.length > 0);
  expect(filled.map(([table]) => table)).toEqual(["ingredients"]);
});

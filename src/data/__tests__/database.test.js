import { readFileSync } from "node:fs";
import { sqlite } from "../../../test/standIns/sqlite";
import { NewerDatabaseError, openDatabase, read, transaction } from "../database";
import { MIGRATIONS } from "../migrations";
import { deleteRecipeRows, selectAllRecipes, updatePlan } from "../recipeTable";

beforeEach(async () => {
  await sqlite.reset();
  sqlite.db.exec(readFileSync(require.resolve("./version1.sql"), "utf8"));
});

test("opening a version 1 database loses no row or value", async () => {
  const before = sqlite.dump();
  await openDatabase();
  expect(Object.values(before).map((rows) => rows.length)).not.toContain(0);
  expect(sqlite.dump()).toMatchObject(before);
});

test("a newer database is refused and left alone", async () => {
  sqlite.db.exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  await expect(openDatabase()).rejects.toThrow(NewerDatabaseError);
  expect(sqlite.statements.filter((sql) => !sql.startsWith("PRAGMA"))).toEqual([]);
});

test("a failed write rolls back", async () => {
  await openDatabase();
  const before = sqlite.dump();
  const [recipe] = await read(selectAllRecipes);
  const plan = { ...recipe, name: "Changed", lines: [] };
  sqlite.shouldFail = (sql) => sql.includes("INSERT INTO mashSteps");
  await expect(transaction((db) => updatePlan(db, plan.id, plan, "2027-03-01"))).rejects.toThrow(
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

test("deleting every recipe leaves only the brewer's ingredients and the free timer", async () => {
  await openDatabase();
  for (const { id } of await read(selectAllRecipes))
    await transaction((db) => deleteRecipeRows(db, id));
  const filled = Object.entries(sqlite.dump()).filter(([, rows]) => rows.length > 0);
  expect(filled).toMatchObject([
    ["ingredients", [{ name: "Garden hop" }]],
    ["timerRuns", [{ kind: "free" }]],
  ]);
});

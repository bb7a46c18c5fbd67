// Table and column names here always come from our own code; values are always bound.

/** Inserts rows, or updates those whose first column is already there. */
export async function upsertRows(db, table, columns, rows) {
  if (rows.length === 0) return;
  const placeholders = `(${columns.map(() => "?").join(", ")})`;
  const updates = columns.slice(1).map((column) => `${column} = excluded.${column}`);
  await db.runAsync(
    `INSERT INTO ${table} (${columns.join(", ")}) VALUES ${rows.map(() => placeholders).join(", ")}
     ON CONFLICT (${columns[0]}) DO UPDATE SET ${updates.join(", ")}`,
    rows.flatMap((row) => columns.map((column) => row[column] ?? null)),
  );
}

/** Writes all of `row`'s keys, the first being its primary key. */
export const upsertRow = (db, table, row) => upsertRows(db, table, Object.keys(row), [row]);

export const deleteRow = (db, table, id) => db.runAsync(`DELETE FROM ${table} WHERE id = ?`, [id]);

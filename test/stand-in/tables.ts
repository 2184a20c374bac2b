export function emptyTables() {
  return {
    settings: { commissionCents: 100, currency: 'EUR' },
    users: [],
    codes: [],
    sessions: [],
    tokens: [],
    idempotencyKeys: [],
    businesses: [],
    stays: [],
    agreements: [],
    vouchers: [],
  };
}

export type Tables = ReturnType<typeof emptyTables>;

const matches = (fields) => (row) =>
  Object.entries(fields).every(([key, value]) => row[key] === value);

export const where = (rows, fields) => rows.filter(matches(fields));
export const find = (rows, fields) => rows.find(matches(fields));
export const without = (rows, fields) => rows.filter((row) => !matches(fields)(row));
export const sum = (rows, key) => rows.reduce((total, row) => total + row[key], 0);

/** Like SQL's UPDATE through Knex: an undefined value changes nothing. */
export function update(row, changes) {
  Object.assign(row, JSON.parse(JSON.stringify(changes)));
}

function compare(a, b) {
  const [left, right] = [[a].flat(), [b].flat()];
  const at = left.findIndex((part, index) => part !== right[index]);
  if (at === -1) return 0;
  return left[at] < right[at] ? -1 : 1;
}

/** Sorts rows by a key, upward (1) or downward (-1), and takes those after a cursor. */
export function ordered(rows, keyOf, direction, { after = undefined, limit = Infinity } = {}) {
  return rows
    .filter((row) => !after || direction * compare(keyOf(row), after) > 0)
    .sort((a, b) => direction * compare(keyOf(a), keyOf(b)))
    .slice(0, limit);
}

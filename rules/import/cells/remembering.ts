/** More than the days of a lifetime. */
const MOST_REMEMBERED = 40_000;

/** For a column that repeats its values down thousands of rows: reads each of them once. */
export function remembering<Value extends string | number | object>(read: (cell: string) => Value) {
  const values = new Map<string, Value>();
  return (cell: string): Value => {
    let value = values.get(cell);
    if (value === undefined) {
      if (values.size >= MOST_REMEMBERED) values.clear();
      values.set(cell, (value = read(cell)));
    }
    return value;
  };
}

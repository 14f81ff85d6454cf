/** For a statement that must return exactly one row, such as `insert ... returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`Expected one row: rowCount=${rows.length}`);
  return row;
}

/** `20000` → `20k`, for the axis of a chart. */
export function formatThousands(value: number): string {
  return value < 1_000 ? String(value) : `${value / 1_000}k`;
}

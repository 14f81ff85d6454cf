/** Returns null when `text` means neither yes nor no. */
export function parseFlag(text: string): boolean | null {
  if (/^(y|yes|t|true|1([.,]0+)?|x|✓|✔)$/i.test(text)) return true;
  return /^(n|no|f|false|0([.,]0+)?)$/i.test(text) ? false : null;
}

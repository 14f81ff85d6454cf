/** Splits a comma-separated list that may span lines. */
export function splitList(list: string): string[] {
  return list.split(',').map((entry) => entry.trim());
}

/** Lower-cases `text`, removes the punctuation inside words, and writes "and" between list items. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/['’‘`]/g, '')
    .replace(/\bm[. ]o[. ]t\b\.?/g, 'mot')
    .replace(/(?<=\d)[,.](?=\d)/g, '')
    .replace(/\bhow (old|long|much|big)s\b/g, 'how $1 is')
    .replace(/\b(mot|tax|insurance)[ /](?=(?:mot|tax|insurance)\b)/g, '$1 and ')
    .replace(/[&+]/g, ' and ')
    .replace(/\bbetween (\w+(?: \d{4})?) and\b/g, '$1 to');
}

export function splitWords(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\d]+/gu) ?? [];
}

export function isFaultCode(word: string): boolean {
  return /^[pcbu][0-3][0-9a-f]{3}$/.test(word);
}

export function isYear(word: string): boolean {
  return /^(19[6-9]|20[0-9])\d$/.test(word);
}

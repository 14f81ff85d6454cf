/** Names that the length rule in `formatWord` would get wrong. */
const IRREGULAR_WORDS = [
  'Kia Ka Up Rio Pro Van Max Eco Red Tan Zoe Mii Leo Fox Eos Roc One Air Ami Box Bus Cab Sky Sol Ora Duo',
  'MINI SEAT LEVC PHEV MHEV TFSI VTEC McLaren SsangYong MiTo EcoBoost EcoSport BlueHDi',
  'xDrive sDrive TDCi CDTi CRDi HDi dCi SRi iQ iX iX1 iX3 ix20 ix35',
].flatMap((line) => line.split(' '));

const irregularWordByUpperCase = new Map(IRREGULAR_WORDS.map((word) => [word.toUpperCase(), word]));

/** Engine codes such as `320d`, and names such as `i3` and `i30`. */
const LOWER_CASE_CODE_PATTERN = /^(\d{3}[DEHI]|I\d{1,2})$/;
const MAX_INITIALISM_LENGTH = 3;

function formatWord(word: string): string {
  const irregularWord = irregularWordByUpperCase.get(word);
  if (irregularWord) return irregularWord;
  if (LOWER_CASE_CODE_PATTERN.test(word)) return word.toLowerCase();
  if (word.length <= MAX_INITIALISM_LENGTH || /\d/.test(word)) return word;
  return word.charAt(0) + word.slice(1).toLowerCase();
}

/** Converts a make, model or colour from the register's capitals: `LAND ROVER` → `Land Rover`. */
export function toDisplayCase(text: string): string {
  return text
    .trim()
    .toUpperCase()
    .replace(/[\p{L}\d]+/gu, formatWord);
}

import { expect, it } from 'vitest';

import { formatAddress, formatName, parseDecimal, parsePhoneNumber, repairPostcode } from './parseFields';

it.each(['-1.25', '-1,25', "'-1.25", '(1.25)', '1.25-', '\u22121.25'])('reads %s as -1.25', (text) => {
  expect(parseDecimal(text)).toBe(-1.25);
});

it.each(['RG1 OAB', 'RG01 0AB', 'rg10ab', 'RG 1 0AB'])('repairs the postcode %s', (text) => {
  expect(repairPostcode(text)).toBe('RG1 0AB');
});

it.each([
  ['2079460001', '020 7946 0001'],
  ['TEL 020 7946 0001', '020 7946 0001'],
  ['02079460001 or 02079460002', '020 7946 0001'],
  ['0', null],
])('reads the phone number %s', (text, expectedPhone) => {
  expect(parsePhoneNumber(text)).toBe(expectedPhone);
});

it('omits the parts that an address repeats', () => {
  expect(formatAddress(['MILL LANE,  READING, RG1 1AA', '', 'READING'], 'RG1 1AA')).toBe(
    'Mill Lane, Reading, RG1 1AA',
  );
});

it.each([
  ['JB MOT CENTRE LTD', 'JB MOT Centre Ltd'],
  ["MCKAY AND O'NEILL", "McKay and O'Neill"],
  ["JO'S MOTS", "Jo's MOTs"],
  ['iCharge Hub', 'iCharge Hub'],
])('formats the name %s', (text, expectedName) => {
  expect(formatName(text)).toBe(expectedName);
});

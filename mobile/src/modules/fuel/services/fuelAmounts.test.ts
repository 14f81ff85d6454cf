import { deriveAmount } from './fuelAmounts';

const BLANK_AMOUNTS = { quantity: '', unitPrice: '', cost: '' };

it.each([
  ['cost', { quantity: '40', unitPrice: '139.9' }, 'fuel', '55.96'],
  ['cost', { quantity: '40', unitPrice: '1.399' }, 'fuel', '55.96'],
  ['cost', { quantity: '40', unitPrice: '7.5' }, 'charging', '3.00'],
  ['cost', { quantity: '40', unitPrice: '0.79' }, 'charging', '31.60'],
  ['cost', { quantity: '40', unitPrice: '0' }, 'charging', '0.00'],
  ['cost', { quantity: '40' }, 'fuel', ''],
  ['quantity', { unitPrice: '139.9', cost: '£55.96' }, 'fuel', '40.00'],
  ['quantity', { unitPrice: '0', cost: '0' }, 'charging', ''],
  ['unitPrice', { quantity: '40', cost: '55.96' }, 'fuel', '139.9'],
])('derives %s from %j for %s as "%s"', (name, amounts, category, expectedText) => {
  expect(deriveAmount(name, { ...BLANK_AMOUNTS, ...amounts }, category)).toBe(expectedText);
});

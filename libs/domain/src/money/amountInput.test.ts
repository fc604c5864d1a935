import {
  appendAmountKey,
  applyAmountEdit,
  createAmountTextSchema,
  groupAmountText,
} from './amountInput';
import { positiveCentsSchema } from './amountSchemas';

test.each([
  ['', ',', '0,'],
  ['0', '7', '7'],
  ['4,6', '0', '4,60'],
  ['4,60', '1', '4,60'],
  ['4,6', ',', '4,6'],
  ['999999999', '9', '999999999'],
])('keypad text %j and key %s give %s', (text, key, expectedText) => {
  expect(appendAmountKey(text, key, ',')).toBe(expectedText);
});

test.each([
  ['', '-$2,450.75', '2450.75'],
  ['4.50', '4.5', '4.5'],
  ['', 'lunch', 'lunch'],
])('editing %j to %j shows %j', (previousText, editedText, expectedText) => {
  expect(applyAmountEdit(previousText, editedText, '.')).toBe(expectedText);
});

test.each([
  ['', 'Enter an amount.'],
  ['lunch', 'Enter an amount such as 12.50.'],
  ['0', 'Enter an amount more than 0.'],
  ['1000000000', 'The largest amount is 999,999,999.99.'],
])('the amount %j gets the message %s', (text, expectedMessage) => {
  const { error } = createAmountTextSchema(positiveCentsSchema, '.').safeParse(text);

  expect(error?.issues[0]?.message).toBe(expectedMessage);
});

test.each([
  ['999.5', 'en-US', '999.5'],
  ['1000.', 'en-US', '1,000.'],
  ['999999999,90', 'de-DE', '999.999.999,90'],
  ['1234567', 'en-IN', '12,34,567'],
  ['1234', 'ar-EG', '1234'],
])('keypad text %j is shown in %s as %j', (text, languageTag, expectedText) => {
  expect(groupAmountText(text, new Intl.NumberFormat(languageTag).format)).toBe(expectedText);
});

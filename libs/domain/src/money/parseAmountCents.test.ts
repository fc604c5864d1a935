import { formatAmountInput, parseAmountCents } from './parseAmountCents';

describe.each(['.', ','])('with the decimal separator %s', (separator) => {
  test.each([
    ["2'450.75", 245075],
    ['2.450,75', 245075],
    ['2,450.75', 245075],
    ['2 450,75', 245075],
    ['2\u202f450,75\u00a0€', 245075],
    ['4,60', 460],
    ['19.99', 1999],
    ['0.29', 29],
    ['1.15', 115],
    ['.5', 50],
    ['7.', 700],
    ['1,234,567', 123456700],
    ['1,23,456.50', 12345650],
    ['$12', 1200],
    ['CHF 12.50', 1250],
    ['12 kr.', 1200],
    [' -42.5 €', -4250],
    ['−$15.00', -1500],
    ['(3.25)', -325],
    ['3.25-', -325],
    ['-0', 0],
    ['١٢٫٥', 1250],
    ['999,999,999.99', 99999999999],
  ])('%j is %i cents', (text, expectedCents) => {
    expect(parseAmountCents(text, separator)).toBe(expectedCents);
  });

  test.each([
    '',
    '.',
    'abc',
    '1e5',
    '5k',
    '1.2.3',
    '12,34.56',
    '1,234.567',
    '0.125',
    '2027-01-12',
    '9'.repeat(20),
  ])('%j is not an amount', (text) => {
    expect(parseAmountCents(text, separator)).toBeNull();
  });
});

test.each([
  ['1,234', '.', 123400],
  ['1.234', ',', 123400],
  ['1.234', '.', null],
  ['1,500', ',', 150],
])(
  'the locale decides the ambiguous %s when its separator is %s',
  (text, separator, expectedCents) => {
    expect(parseAmountCents(text, separator)).toBe(expectedCents);
  },
);

test.each([
  [460, '4,60'],
  [5, '0,05'],
  [0, '0'],
  [-8000000, '-80000'],
])('%i cents are edited as %s', (amountCents, expectedText) => {
  expect(formatAmountInput(amountCents, ',')).toBe(expectedText);
});

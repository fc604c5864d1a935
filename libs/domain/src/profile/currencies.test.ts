import { listCurrencies } from './currencies';

test('the selected currency is first', () => {
  expect(listCurrencies('JPY')[0]).toEqual({ code: 'JPY', name: 'Yen', countryNames: ['Japan'] });
});

test('a selected code that the data lacks is still listed', () => {
  expect(listCurrencies('XCG')[0]).toEqual({ code: 'XCG', name: 'XCG', countryNames: [] });
});

test('of the X codes, only regional currencies are listed', () => {
  const codes = listCurrencies('USD').map(({ code }) => code);

  expect(codes.filter((code) => code.startsWith('X'))).toEqual(['XAF', 'XCD', 'XOF', 'XPF']);
});

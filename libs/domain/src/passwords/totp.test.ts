import { Secret } from 'otpauth';
import { formatTotpCode, parseTotp } from './totp';

const SECRET_LENGTHS = { SHA1: 20, SHA256: 32, SHA512: 64 };

// RFC 6238, appendix B.
test.each([
  [59, '94287082', '46119246', '90693936'],
  [1111111109, '07081804', '68084774', '25091201'],
  [1111111111, '14050471', '67062674', '99943326'],
  [1234567890, '89005924', '91819424', '93441116'],
  [2000000000, '69279037', '90698825', '38618901'],
  [20000000000, '65353130', '77737706', '47863826'],
])('an otpauth link gives the RFC 6238 codes at %d s', (seconds, ...expectedCodes) => {
  const codes = Object.entries(SECRET_LENGTHS).map(([algorithm, length]) => {
    const { base32 } = Secret.fromLatin1('1234567890'.repeat(7).slice(0, length));
    const uri = `otpauth://totp/Site:sam?secret=${base32}&algorithm=${algorithm}&digits=8`;
    return parseTotp(uri)?.generate({ timestamp: seconds * 1000 });
  });

  expect(codes).toEqual(expectedCodes);
});

test('a secret can have spaces, hyphens and small letters', () => {
  const totp = parseTotp(' gezd gnbv-gy3t qojq gezd gnbv gy3t qojq ');

  expect(totp?.generate({ timestamp: 59_000 })).toBe('287082');
});

test.each([
  '',
  '234567',
  'not base32 at all 1890!',
  'otpauth://totp/Site',
  'otpauth://totp/Site?secret=JBSWY3DPEHPK3PXP&period=0',
  'otpauth://hotp/Site?secret=JBSWY3DPEHPK3PXP&counter=1',
])('"%s" is refused', (text) => {
  expect(parseTotp(text)).toBeNull();
});

test('a code is shown in two halves', () => {
  expect(formatTotpCode('482917')).toBe('482 917');
});

import { Secret, TOTP, URI } from 'otpauth';

export type { TOTP as Totp };

/** 80 bits, the shortest secret that sites issue. */
const MIN_SECRET_BYTE_COUNT = 10;

/** Takes a base32 secret or an `otpauth://totp/` URI. Returns null for anything else. */
export function parseTotp(text: string): TOTP | null {
  const trimmedText = text.trim();
  try {
    if (/^otpauth:/i.test(trimmedText)) {
      const generator = URI.parse(trimmedText);
      return generator instanceof TOTP ? generator : null;
    }
    const secret = Secret.fromBase32(trimmedText.replace(/[\s-]/g, ''));
    return secret.bytes.length >= MIN_SECRET_BYTE_COUNT ? new TOTP({ secret }) : null;
  } catch {
    return null;
  }
}

/** Splits a code in two for reading, such as "482 917". */
export function formatTotpCode(code: string): string {
  const middleIndex = Math.ceil(code.length / 2);
  return `${code.slice(0, middleIndex)} ${code.slice(middleIndex)}`;
}

import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = 'Enter an email address like name@example.com.';
// React Native's `URL` class neither validates nor normalizes.
const SERVER_URL_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[a-f\d:]+\])(?::(\d{1,5}))?(\/[^\s?#]*)?$/i;

export interface SignInAddress {
  email: string;
  serverUrl: string;
}

/** Returns `scheme://host[:port][/path]` without a trailing slash, or null for invalid `text`. */
export function normalizeServerUrl(text: string): string | null {
  const match = SERVER_URL_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, scheme = 'https', host, port, path = ''] = match;
  if (Number(port) > 65_535) return null;
  const origin = `${scheme}://${host}${port ? `:${port}` : ''}`;
  return origin.toLowerCase() + path.replace(/\/+$/, '');
}

export function createSignInSchema(
  allowsPlainHttp: boolean,
): z.ZodType<SignInAddress, SignInAddress> {
  return z.object({
    email: z
      .string()
      .trim()
      .toLowerCase()
      .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
      .regex(z.regexes.html5Email, EMAIL_MESSAGE),
    serverUrl: z
      .string()
      .transform(normalizeServerUrl)
      .pipe(
        z
          .string('Enter a server address like daykeep.example.com.')
          .refine(
            (serverUrl) => allowsPlainHttp || serverUrl.startsWith('https://'),
            'Use a secure address that starts with https://.',
          ),
      ),
  });
}

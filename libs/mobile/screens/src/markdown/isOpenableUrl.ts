/** Any other scheme could start a call, read a file or drive another app. */
export function isOpenableUrl(url: string): boolean {
  return /^(https?:\/\/|mailto:)/i.test(url);
}

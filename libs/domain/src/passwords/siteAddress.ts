const WEB_SCHEME = /^https?:\/\//i;
/** A host with an optional port, then the end or a path. User info does not match. */
const AUTHORITY = /^([^\s/\\?#:@]+)(:\d{1,5})?([/?#]\S*)?$/;

/** Returns the host name of `site`, or null unless it is a web address. */
export function getSiteHost(site: string): string | null {
  const address = site.trim();
  const host = AUTHORITY.exec(address.replace(WEB_SCHEME, ''))?.[1];
  if (!host || !(host.includes('.') || WEB_SCHEME.test(address))) return null;
  return host.toLowerCase().replace(/^www\./, '');
}

/** Returns an `http` or `https` URL, or null: no other scheme is ever opened. */
export function getSiteUrl(site: string): string | null {
  if (!getSiteHost(site)) return null;
  const address = site.trim();
  // Android matches schemes case-sensitively.
  const scheme = WEB_SCHEME.exec(address)?.[0].toLowerCase() ?? 'https://';
  return scheme + address.replace(WEB_SCHEME, '');
}

import { getSiteUrl, parseTotp, type PasswordContent } from '@daykeep/domain/passwords';
import { IconButton, RowGroup, Text, useSnackbar } from '@daykeep/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useMemo, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { TotpRow } from './TotpRow';
import { CopyButton, SecretRow, ValueRow } from './ValueRow';

export function CredentialRows({ content }: { content: PasswordContent }): ReactNode {
  const showSnackbar = useSnackbar();
  const { username, password, site } = content;
  const totp = useMemo(() => parseTotp(content.totp), [content.totp]);
  const siteUrl = getSiteUrl(site);

  function openSite(url: string): void {
    Linking.openURL(url).catch(() =>
      showSnackbar({ message: 'Couldn’t open this site.', icon: CircleAlert }),
    );
  }

  return (
    <RowGroup>
      {username !== '' && (
        <ValueRow label="Username" controls={<CopyButton name="username" value={username} />}>
          <Text>{username}</Text>
        </ValueRow>
      )}
      {password !== '' && <SecretRow label="Password" name="password" password={password} />}
      {totp && <TotpRow totp={totp} />}
      {site !== '' && (
        <ValueRow
          label="Site"
          controls={
            siteUrl ? (
              <IconButton icon={ExternalLink} label="Open site" onPress={() => openSite(siteUrl)} />
            ) : (
              <CopyButton name="site" value={site} />
            )
          }
        >
          <Text numberOfLines={3}>{site}</Text>
        </ValueRow>
      )}
    </RowGroup>
  );
}

import type { SecretKey } from '@daykeep/core/keys';
import { usePlatformServices } from '@daykeep/core/platform';
import { getDocumentFormat, type VaultDocument } from '@daykeep/domain/vault';
import { readDocumentContent } from '@daykeep/state/vault';
import { Banner, Card, createStyles, Text, Touchable } from '@daykeep/ui';
import { useState, type ReactNode } from 'react';
import { Image } from 'react-native';
import { useAppNavigation } from '../../navigation/hooks';
import { FileContent } from './FileContent';

interface DocumentPreviewProps {
  document: VaultDocument;
  vaultKey: SecretKey | null;
}

/** Shows text and images. Renders nothing for a file that needs another app. */
export function DocumentPreview({ document, vaultKey }: DocumentPreviewProps): ReactNode {
  const { crypto } = usePlatformServices();
  const format = getDocumentFormat(document);
  if (format === 'other') return null;
  if (format === 'text') return <TextCard text={readDocumentContent(crypto, document, vaultKey)} />;
  return (
    <FileContent key={document.id} document={document} vaultKey={vaultKey}>
      {(content) =>
        format === 'image' ? (
          <ImageCard documentId={document.id} uri={content} />
        ) : (
          <TextCard text={content} />
        )
      }
    </FileContent>
  );
}

function TextCard({ text }: { text: string }): ReactNode {
  return (
    <Card>{text ? <Text selectable>{text}</Text> : <Text color="textMuted">No text</Text>}</Card>
  );
}

function ImageCard({ documentId, uri }: { documentId: string; uri: string }): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [hasFailed, setFailed] = useState(false);
  if (hasFailed)
    return <Banner message="This image can’t be shown here. Open it in another app." />;
  return (
    <Touchable
      aria-label="View image full screen"
      style={styles.frame}
      onPress={() => navigation.navigate('DocumentImage', { documentId })}
    >
      <Image
        aria-hidden
        source={{ uri }}
        resizeMode="contain"
        style={styles.image}
        onError={() => setFailed(true)}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.fill },
  image: { width: '100%', aspectRatio: 4 / 3 },
}));

import { useRecord } from '@daykeep/state/app';
import { Screen, StaticBody } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { MissingRecordScreen } from '../../common/MissingRecordScreen';
import { useBackAction } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/RouteTable';
import { DocumentGate } from '../DocumentGate';
import { FileContent } from './FileContent';
import { ZoomableImage } from './ZoomableImage';

export function DocumentImageScreen({ route }: ScreenProps<'DocumentImage'>): ReactNode {
  const back = useBackAction();
  const document = useRecord('document', route.params.documentId);
  if (!document) return <MissingRecordScreen />;
  return (
    <DocumentGate document={document}>
      {(vaultKey) => (
        <Screen header={{ title: document.title, variant: 'compact', back }}>
          <StaticBody>
            <FileContent document={document} vaultKey={vaultKey}>
              {(uri) => <ZoomableImage uri={uri} label={document.title} />}
            </FileContent>
          </StaticBody>
        </Screen>
      )}
    </DocumentGate>
  );
}

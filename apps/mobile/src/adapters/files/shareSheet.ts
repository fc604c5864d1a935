import type { ShareSheet } from '@daykeep/core/platform';
import Share from 'react-native-share';
import { toFileUri } from './fileUri';

export const shareSheet: ShareSheet = {
  async shareFile({ path, mimeType }) {
    const result = await Share.open({ url: toFileUri(path), type: mimeType, failOnCancel: false });
    return result.success ? 'shared' : 'cancelled';
  },
};

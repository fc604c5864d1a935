const KIB = 1024;
const MIB = 1024 * KIB;

export const MAX_FILE_BYTES = 25 * MIB;

/** Returns text such as "840 KB" or "2.1 MB". */
export function formatFileSize(byteCount: number): string {
  if (byteCount < 1000 * KIB) return `${Math.ceil(byteCount / KIB)} KB`;
  return `${Math.round((byteCount / MIB) * 10) / 10} MB`;
}

import type { PickSelection, PickSource } from '../../fakes/FakeFilePicker';
import type { SharedFile } from '../../fakes/FakeShareSheet';

/** Opens the browser's file dialog. */
export async function requestFileSelection(source: PickSource): Promise<PickSelection> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = source === 'files';
  if (source === 'photo' || source === 'camera') input.accept = 'image/*';
  await new Promise((resolve) => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  if (!input.files?.length) return 'cancelled';
  return Promise.all(
    Array.from(input.files, async (file) => ({
      name: file.name,
      mimeType: file.type || null,
      content: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}

export function downloadFile({ name, mimeType, bytes }: SharedFile): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.click();
  URL.revokeObjectURL(link.href);
}

import type { LocalFile } from '@/shared/services';

/** Opens the browser's file chooser. `accept` is the attribute of `<input type="file">`. */
export function chooseFile(accept: string): Promise<LocalFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { uri: URL.createObjectURL(file), mimeType: file.type } : null);
    });
    input.click();
  });
}

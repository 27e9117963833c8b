import type { UploadFiles } from '@/shared/services';

const openCache = () => caches.open('uploads');

/** Uses the browser's Cache Storage, which survives a reload. */
export const uploadFiles: UploadFiles = {
  async saveFile(name, sourceUri) {
    const content = await (await fetch(sourceUri)).blob();
    await (await openCache()).put(`/${name}`, new Response(content));
  },
  async getUri(name) {
    const response = await (await openCache()).match(`/${name}`);
    return URL.createObjectURL((await response?.blob()) ?? new Blob());
  },
  hasFile: (uri) =>
    fetch(uri).then(
      () => true,
      () => false,
    ),
  async deleteFile(name) {
    await (await openCache()).delete(`/${name}`);
  },
  async listNames() {
    const requests = await (await openCache()).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },
};

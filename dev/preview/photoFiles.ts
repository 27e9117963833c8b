import type { PhotoFiles } from '@/shared/services';

const openCache = () => caches.open('pendingPhotos');

/** Uses the browser's Cache Storage, which survives a reload. */
export const photoFiles: PhotoFiles = {
  async saveFile(id, photo) {
    const content = await (await fetch(photo.uri)).blob();
    await (await openCache()).put(`/${id}`, new Response(content));
  },
  async getFile(id) {
    const response = await (await openCache()).match(`/${id}`);
    const content = (await response?.blob()) ?? new Blob();
    return { uri: URL.createObjectURL(content), mimeType: content.type };
  },
  async deleteFile(id) {
    await (await openCache()).delete(`/${id}`);
  },
  async listIds() {
    const requests = await (await openCache()).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },
};

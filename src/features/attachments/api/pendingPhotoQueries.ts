import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices, type LocalFile } from '@/shared/services';
import { useMemberKeyPrefix } from '@/shared/session';

import { countPendingPhotos, type PendingPhoto, type PhotoRecord } from '../model/pendingPhoto';
import { createPhotoStorage } from '../photoStorage';

/** Storage is read once per session. Every later change updates both it and the query's data. */
function usePhotoSource() {
  const keyPrefix = useMemberKeyPrefix();
  const storage = createPhotoStorage(useServices().photoFiles, keyPrefix);
  const query = queryOptions({
    queryKey: ['pendingPhotos', keyPrefix],
    queryFn: storage.listPhotos,
    staleTime: Infinity,
  });
  return { storage, query };
}

export function usePendingPhotos(): PendingPhoto[] {
  return useQuery(usePhotoSource().query).data ?? [];
}

/** Unlike `usePendingPhotos`, it causes no render as an upload progresses. */
export function usePendingPhotoCounts() {
  const { data } = useQuery({ ...usePhotoSource().query, select: countPendingPhotos });
  return data ?? countPendingPhotos([]);
}

export function usePendingPhotoActions() {
  const queryClient = useQueryClient();
  const { storage, query } = usePhotoSource();

  function updatePhotos(update: (photos: PendingPhoto[]) => PendingPhoto[]): void {
    queryClient.setQueryData(query.queryKey, (photos) => photos && update(photos));
  }

  return {
    /** Leaves the photo out of the query's data, so that it is not uploaded before `addPhoto`. */
    async reservePhoto(record: PhotoRecord, file: LocalFile): Promise<void> {
      await queryClient.ensureQueryData(query);
      await storage.reservePhoto(record, file);
    },
    async addPhoto(record: PhotoRecord, file: LocalFile): Promise<void> {
      await queryClient.ensureQueryData(query);
      const photo = await storage.savePhoto(record, file);
      updatePhotos((photos) => [...photos, photo]);
    },
    async removePhoto(clientId: string): Promise<void> {
      await storage.deletePhoto(clientId);
      updatePhotos((photos) => photos.filter((photo) => photo.clientId !== clientId));
    },
    /** The changes last until the app restarts. */
    updatePhoto(
      clientId: string,
      changes: Pick<PendingPhoto, 'upload' | 'replacedMediaKey'>,
    ): void {
      updatePhotos((photos) =>
        photos.map((photo) => (photo.clientId === clientId ? { ...photo, ...changes } : photo)),
      );
    },
  };
}

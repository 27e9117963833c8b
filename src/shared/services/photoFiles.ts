import type { LocalFile } from './media';

/** Holds the photos that wait to be uploaded. Unlike a cache, the system never empties it. */
export interface PhotoFiles {
  saveFile(id: string, photo: LocalFile): Promise<void>;
  /** The URI is valid until the app restarts: an update moves the app's directory on iOS. */
  getFile(id: string): Promise<LocalFile>;
  deleteFile(id: string): Promise<void>;
  listIds(): Promise<string[]>;
}

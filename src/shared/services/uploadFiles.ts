/** Holds the files that wait to be uploaded. Unlike a cache, the system never empties it. */
export interface UploadFiles {
  /** Copies the file at `sourceUri`, and overwrites an earlier copy. */
  saveFile(name: string, sourceUri: string): Promise<void>;
  /** The URI is valid until the app restarts: an update moves the app's directory on iOS. */
  getUri(name: string): Promise<string>;
  /** `uri` can also be that of a source file. */
  hasFile(uri: string): Promise<boolean>;
  deleteFile(name: string): Promise<void>;
  listNames(): Promise<string[]>;
}

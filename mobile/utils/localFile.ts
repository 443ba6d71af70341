/** A file on this device, for as long as the app runs. An `Image` can show its `uri`. */
export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
}

/** A copy that outlives a restart. It is plain JSON, and holds no path: iOS moves the app's folder. */
export interface KeptFile extends Omit<LocalFile, 'uri'> {
  key: string;
}

export interface RemoteFile {
  id: string;
  /** Safe to use in a path. */
  fileName: string;
  url: string;
  headers: Record<string, string>;
}

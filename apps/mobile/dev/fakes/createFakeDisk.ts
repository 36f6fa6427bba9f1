/** The in-memory disk that all fakes share. Paths are absolute, such as `documents/photos/a.jpg`. */
export interface FakeDisk {
  freeBytes: number;
  /** Changing it simulates iOS moving the app's container. */
  containerName: string;
  /** Called before each write and deletion. Throw to simulate a fault. */
  onChange: ((path: string) => void) | null;
  getUri(path: string): string;
  getPath(uri: string): string;
  /** Paths of the files at any depth under `directoryPath`, or of all files. */
  listPaths(directoryPath?: string): string[];
  hasFile(path: string): boolean;
  readFile(path: string): Uint8Array;
  writeFile(path: string, bytes: Uint8Array): void;
  deleteFile(path: string): void;
}

/** In a browser, `createObjectUrl` gives each file a URI that an image view can load. */
export function createFakeDisk(createObjectUrl?: (bytes: Uint8Array) => string): FakeDisk {
  const files = new Map<string, Uint8Array>();
  const objectUrlsByPath = new Map<string, string>();
  const pathsByObjectUrl = new Map<string, string>();
  const getUriPrefix = (): string => `file:///${disk.containerName}/`;

  const disk: FakeDisk = {
    freeBytes: 64e9,
    containerName: 'container',
    onChange: null,
    getUri(path) {
      const bytes = files.get(path);
      if (!bytes || !createObjectUrl) return getUriPrefix() + path;
      const objectUrl = objectUrlsByPath.get(path) ?? createObjectUrl(bytes);
      objectUrlsByPath.set(path, objectUrl);
      pathsByObjectUrl.set(objectUrl, path);
      return objectUrl;
    },
    getPath(uri) {
      if (uri.startsWith(getUriPrefix())) return uri.slice(getUriPrefix().length);
      const path = pathsByObjectUrl.get(uri);
      if (path === undefined) throw new Error(`ENOENT: no such file: uri=${uri}`);
      return path;
    },
    listPaths: (directoryPath) =>
      [...files.keys()].filter((path) => !directoryPath || path.startsWith(`${directoryPath}/`)),
    hasFile: (path) => files.has(path),
    readFile(path) {
      const bytes = files.get(path);
      if (!bytes) throw new Error(`ENOENT: no such file: path=${path}`);
      return bytes;
    },
    writeFile(path, bytes) {
      disk.onChange?.(path);
      if (bytes.length > disk.freeBytes) {
        throw new Error(`ENOSPC: no space left on device: path=${path}`);
      }
      files.set(path, bytes);
      objectUrlsByPath.delete(path);
    },
    deleteFile(path) {
      disk.onChange?.(path);
      files.delete(path);
    },
  };
  return disk;
}

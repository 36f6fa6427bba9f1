export interface CacheCleaner {
  /** Removes the copies that the camera, pickers, printer and image views leave behind. */
  clearCaches(): Promise<void>;
}

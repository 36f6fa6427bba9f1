export interface RenderContext {
  /** Always with the year and a month name, since the reader may order dates differently. */
  formatDate: (localDate: string) => string;
  languageTag: string;
  /** JPEGs in base64, by photo id. A photo whose file could not be read has none. */
  jpegsByPhotoId: ReadonlyMap<string, string>;
}

/** For native libraries that take a path, or a `file://` URI that they do not percent-decode. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** For libraries that remove the `file://` scheme but do not percent-decode. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

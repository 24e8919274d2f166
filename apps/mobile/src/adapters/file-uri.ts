/** Returns the decoded last path segment of `fileUri`. */
export function getFileName(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(fileUri.lastIndexOf('/') + 1));
}

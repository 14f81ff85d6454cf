/** Returns the address of the preview page on `origin`, connected to the API at `apiUrl`. */
export function buildPreviewUrl(origin: string, apiUrl: string): string {
  return `${origin}/preview.html?apiUrl=${apiUrl}`;
}

export function readApiUrl(previewUrl: string): string {
  const apiUrl = new URL(previewUrl).searchParams.get('apiUrl');
  if (apiUrl === null) throw new Error(`Missing query parameter apiUrl: previewUrl=${previewUrl}`);
  return apiUrl;
}

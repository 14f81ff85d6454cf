// The fakes hold a file's content in its URI.

export function encodeDataUri(text: string, contentType: string): string {
  const binaryText = Array.from(new TextEncoder().encode(text), (byte) => String.fromCharCode(byte)).join('');
  return `data:${contentType};base64,${btoa(binaryText)}`;
}

export function getBase64Content(dataUri: string): string {
  return dataUri.slice(dataUri.indexOf(',') + 1);
}

export function decodeDataUri(dataUri: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(getBase64Content(dataUri)), (character) => character.charCodeAt(0));
}

export interface ImageEncoder {
  /** Returns a Base64 JPEG whose longer side is at most `maxDimensionPx`. */
  encodeBase64Jpeg(uri: string, maxDimensionPx: number): Promise<string>;
}

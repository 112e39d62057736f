/**
 * React Native itself gzips text that is marked `Content-Encoding: gzip`. Given bytes, Android would drop the header
 * (`extractHeaders` in NetworkingModule.kt), and the server could not read them.
 */
export const gzipBody = (json: string): string => json;

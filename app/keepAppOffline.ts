/** An installed phone app already holds all of its own files. */
export function keepAppOffline(): void {}

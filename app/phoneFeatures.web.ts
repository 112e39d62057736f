/** A browser has no widgets, and cannot schedule a reminder. */
export function startPhoneFeatures(): void {}

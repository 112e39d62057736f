export const serverAddress: string = location.origin;

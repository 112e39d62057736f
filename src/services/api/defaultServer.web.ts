export const defaultServer: string | undefined = location.origin;

/** A school's own build names its server. Other builds ask on the sign-in screen. */
export const defaultServer: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

/** The server that served the app. A phone app was served by none. */
export const pageOrigin: string | null = null;

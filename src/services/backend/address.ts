/** A phone build needs the setting. The web build is served by its backend unless told otherwise. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL || '/api';

const BACKEND_ORIGIN = API_URL.startsWith('/') ? '' : new URL(API_URL).origin;

/** Where to fetch a photo or a document, whose paths the API gives from the backend's root. */
export const fileAddress = (path: string) => BACKEND_ORIGIN + path;

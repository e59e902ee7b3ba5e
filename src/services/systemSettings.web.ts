/** No page can open a browser's settings. */
export const openSystemSettings = null;

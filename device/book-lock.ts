/** A phone runs one copy of the app, so there is nobody to share the book with. */
export async function claimBook() {}

/** A phone never clears an app's own files. */
export const askToKeepBook = async () => true;

/** On iOS the portal's web view keeps nothing on disk, and a browser opens the portal in a tab. */
export function removePortalFiles() {}

export async function forgetPortal() {}

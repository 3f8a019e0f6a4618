/** The page fetches the parts that start-up left out when it hears this: see scripts/export.mjs. */
export const fetchLateScripts = () => void dispatchEvent(new Event('started'));

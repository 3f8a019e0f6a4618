/** Other apps cannot share files to a web page. */
export const onFilesShared = () => () => undefined;

export const dueScreens = {};

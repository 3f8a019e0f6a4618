export const utilityScreens = {};

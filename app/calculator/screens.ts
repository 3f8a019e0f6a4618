export const calculatorScreens = {};

export const intakeScreens = {};

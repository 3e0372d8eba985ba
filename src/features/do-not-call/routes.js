export const doNotCallScreens = {};

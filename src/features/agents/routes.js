export const agentScreens = {};

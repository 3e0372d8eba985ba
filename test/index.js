export { createTestStore } from './createTestStore';
export { createFakeServices, getLatestSocket } from './fakeServices';
export { createAccount, createMembership, createOrganisation, TOKEN } from './fixtures';
export { findButton, pressButton, pressControl, typeText } from './interactions';
export { createPage, getRequestBodies, mockServer, replyNever } from './mockServer';
export { renderScreen } from './renderScreen';

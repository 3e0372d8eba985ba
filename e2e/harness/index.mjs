export { expect } from '@playwright/test';
export * from './app.mjs';
export * from './calls.mjs';
export * from './locators.mjs';
export * from './scenes.mjs';
export * from './server.mjs';
export * from './signIn.mjs';

import { expect } from '@playwright/test';
import { randomBytes } from 'node:crypto';
import { createSession, listDemoAccounts, listMessages } from '../../dev/mailbox.mjs';

const ALL_DAY_HOURS = Object.fromEntries(
  ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'].map((dayKey) => [dayKey, ['00:00', '24:00']]),
);

export const getServerUrl = () => process.env.E2E_SERVER_URL;

/** Returns an address that no other test uses, such as `maya.3fa9c1@brightfield.example`. */
export const createEmail = (name = 'maya') =>
  `${name}.${randomBytes(3).toString('hex')}@brightfield.example`;

/** Returns the mailbox's messages to `recipient` as `[{ to, subject, text, calendar }]`. */
export const listMailbox = (recipient) => listMessages(getServerUrl(), recipient);

/** Waits until a calendar invitation to `recipient` contains `line`. */
export async function expectInvitation(recipient, line) {
  const readInvitations = async () =>
    (await listMailbox(recipient)).map(({ calendar }) => calendar).join();
  await expect.poll(readInvitations).toContain(line);
}

/**
 * Returns `{ get, post, put, patch, delete }`, each `(path, body) => Promise<parsed JSON>`. A
 * `FormData` body is sent as multipart. A refusal rejects.
 */
export function createApiClient(headers = {}) {
  const createMethod = (method) => async (path, body) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(getServerUrl() + path, {
      method,
      headers: { ...headers, ...(isJson && { 'Content-Type': 'application/json' }) },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${text.slice(0, 500)}`);
    }
    return text ? JSON.parse(text) : null;
  };
  return Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map((name) => [
      name,
      createMethod(name.toUpperCase()),
    ]),
  );
}

/** Signs `email` in through the API. Returns `{ email, token, memberships, api }`. */
export async function signInUser(email) {
  const session = await createSession(getServerUrl(), email);
  return { ...session, api: createApiClient({ Authorization: `Bearer ${session.token}` }) };
}

const demoUsersByRole = new Map();

/** Returns the demo organisation's first user with `role`. Tests share it: do not sign it out. */
export async function getDemoUser(role = 'admin') {
  if (!demoUsersByRole.has(role)) {
    const accounts = await listDemoAccounts(getServerUrl());
    const { email } = accounts.find((account) => account.role === role);
    demoUsersByRole.set(role, await signInUser(email));
  }
  return demoUsersByRole.get(role);
}

/** Creates an empty organisation that is always open. Returns `{ admin, organisation }`. */
export async function createOrganisation(overrides) {
  const admin = await signInUser(createEmail());
  const organisation = await admin.api.post('/organisations', {
    name: 'Brightfield Solar',
    timezone: 'America/Los_Angeles',
    businessHours: ALL_DAY_HOURS,
    ...overrides,
  });
  return { admin, organisation };
}

/** Invites a new user to the organisation of `admin`, and signs them in. */
export async function addMember(admin, role, name = role) {
  const email = createEmail(name);
  await admin.api.post('/team', { email, role });
  return signInUser(email);
}

/** Posts `fields` to the organisation's intake address, as its website would. */
export function postForm(organisation, fields) {
  const website = createApiClient({ 'X-Intake-Secret': organisation.intakeSecret });
  return website.post(`/intake/${organisation.id}`, fields);
}

import { createDiagnostics } from '@/api/createDiagnostics';

import { seedOrganization } from '../../dev/seed/seedOrganization';
import { admin } from '../support/admin';
import { signInDevice } from '../support/testClient';
import { createTestDevice } from '../support/testDevice';

const device = createTestDevice();
const { functionsOrigin } = device.connection;
const ENDPOINT_URL = `${functionsOrigin}/recordDiagnostics`;
const CRASH = new TypeError('No signature of Greta Lindqvist\n    at 52.56712, 13.40558');

let diagnostics: ReturnType<typeof createDiagnostics>;
let fetchSpy: jest.SpyInstance;

function listSentEvents() {
  return fetchSpy.mock.calls.map(([, { body }]) => JSON.parse(body));
}

beforeAll(async () => signInDevice((await seedOrganization(admin)).users.worker, device));

beforeEach(() => {
  diagnostics = createDiagnostics({ functionsOrigin, appVersion: '1.2.3', platform: 'ios' });
  fetchSpy = jest.spyOn(globalThis, 'fetch');
});

afterEach(async () => {
  await diagnostics.waitUntilSent();
  fetchSpy.mockRestore();
});

test('a crash whose message holds a tenant’s name and coordinates sends neither', () => {
  diagnostics.reportError(CRASH);

  expect(fetchSpy).toHaveBeenCalledTimes(1);
  expect(JSON.stringify(fetchSpy.mock.calls)).not.toMatch(/Greta|Lindqvist|52\.56712|13\.40558|signature/);
});

test('the request of a signed-in user has no authorization header and no cookies', () => {
  diagnostics.reportError(CRASH);

  expect(fetchSpy).toHaveBeenCalledWith(ENDPOINT_URL, {
    method: 'POST',
    credentials: 'omit',
    headers: { 'Content-Type': 'application/json' },
    body: expect.any(String),
  });
});

test('a crash event has only the allowlisted fields', () => {
  diagnostics.setRoutePattern('/processes/[processId]/form');

  diagnostics.reportError(CRASH);

  expect(listSentEvents()).toEqual([
    {
      type: 'error',
      errorClass: 'TypeError',
      stackFrames: expect.arrayContaining([expect.objectContaining({ fileName: 'diagnostics.test.ts' })]),
      routePattern: '/processes/[processId]/form',
      appVersion: '1.2.3',
      platform: 'ios',
    },
  ]);
});

test('a route that contains an ID is not sent', () => {
  diagnostics.setRoutePattern('/processes/6f9619ff-8b86');

  diagnostics.reportError(CRASH);

  expect(listSentEvents()).toMatchObject([{ routePattern: null }]);
});

test('the function accepts a crash and a timing', async () => {
  diagnostics.reportError(CRASH);
  diagnostics.reportTiming('launch', 640);

  const responses = await Promise.all(fetchSpy.mock.results.map(({ value }) => value));
  expect(responses.map(({ status }) => status)).toEqual([204, 204]);
});

test('a repeated timing is sent once', () => {
  diagnostics.reportTiming('sync', 300);
  diagnostics.reportTiming('sync', 310);

  expect(listSentEvents()).toEqual([
    { type: 'timing', name: 'sync', durationMs: 300, appVersion: '1.2.3', platform: 'ios' },
  ]);
});

test('an event that cannot be sent is dropped without an error', async () => {
  fetchSpy.mockRejectedValue(new TypeError('Network request failed'));

  diagnostics.reportError(CRASH);

  await expect(diagnostics.waitUntilSent()).resolves.toBeUndefined();
});

test.each([
  ['a GET request', 405, { method: 'GET' }],
  ['a request without a body', 400, { method: 'POST' }],
  ['a body above 10,000 bytes', 413, { method: 'POST', body: 'x'.repeat(10_001) }],
])('the function answers %s with %i', async (_, expectedStatus, options) => {
  expect((await fetch(ENDPOINT_URL, options)).status).toBe(expectedStatus);
});

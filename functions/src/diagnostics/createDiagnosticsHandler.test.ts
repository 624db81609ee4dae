import { createDiagnosticsHandler } from './createDiagnosticsHandler';

const FRAME = { functionName: 'saveAnswers', fileName: 'main.jsbundle', line: 1, column: 420 };
const EVENT = {
  type: 'error',
  errorClass: 'TypeError',
  stackFrames: [FRAME],
  routePattern: '/processes/[processId]/form',
  appVersion: '1.2.3',
  platform: 'ios',
};

function createTestEndpoint() {
  const recordEvent = jest.fn();
  const getTime = jest.fn(() => 0);
  const handleRequest = createDiagnosticsHandler(recordEvent, getTime);
  const postEvent = (body: object = EVENT, address = 'first') =>
    handleRequest({ method: 'POST', address, byteCount: JSON.stringify(body).length, body });
  return { recordEvent, getTime, postEvent };
}

test('a valid event is recorded as it is', () => {
  const { postEvent, recordEvent } = createTestEndpoint();

  expect(postEvent()).toBe(204);
  expect(recordEvent.mock.calls).toEqual([[EVENT]]);
});

test.each([
  ['a message', { message: 'Greta Lindqvist' }],
  ['a user ID', { userId: 'jonas' }],
  ['free text as the error class', { errorClass: 'Greta Lindqvist' }],
  ['a route with a parameter value', { routePattern: '/processes/6f9619ff-8b86/form' }],
  ['a path in a frame', { stackFrames: [{ ...FRAME, fileName: '/var/containers/main.jsbundle' }] }],
])('an event with %s is refused and not recorded', (_, changes) => {
  const { postEvent, recordEvent } = createTestEndpoint();

  expect(postEvent({ ...EVENT, ...changes })).toBe(400);
  expect(recordEvent).not.toHaveBeenCalled();
});

test('an event with 30 frames of the greatest length is within the size limit', () => {
  const frame = {
    functionName: 'f'.repeat(100),
    fileName: `${'m'.repeat(80)}.jsbundle`,
    line: 1e15,
    column: 1e15,
  };

  expect(createTestEndpoint().postEvent({ ...EVENT, stackFrames: Array(30).fill(frame) })).toBe(204);
});

describe('after 60 requests of one address', () => {
  let endpoint: ReturnType<typeof createTestEndpoint>;

  beforeEach(() => {
    endpoint = createTestEndpoint();
    for (let index = 0; index < 60; index += 1) endpoint.postEvent();
  });

  test('its next request is refused', () => {
    expect(endpoint.postEvent()).toBe(429);
    expect(endpoint.recordEvent).toHaveBeenCalledTimes(60);
  });

  test('another address is accepted', () => {
    expect(endpoint.postEvent(EVENT, 'second')).toBe(204);
  });

  test('it is accepted again a minute later', () => {
    endpoint.getTime.mockReturnValue(60_000);

    expect(endpoint.postEvent()).toBe(204);
  });
});

test('all addresses together are limited to 1,000 requests a minute', () => {
  const { postEvent, recordEvent } = createTestEndpoint();

  for (let index = 0; index < 1010; index += 1) postEvent(EVENT, `address-${index}`);

  expect(recordEvent).toHaveBeenCalledTimes(1000);
});

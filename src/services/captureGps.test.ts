import { FakeLocationProvider } from '../../test/support/fakes/FakeLocationProvider';
import { systemClock } from '../device/systemClock';
import { captureGps } from './captureGps';

beforeEach(() => jest.useFakeTimers({ now: 1_000_000 }));
afterEach(() => jest.useRealTimers());

async function captureGpsWithProvider(locationFields) {
  const result = captureGps({
    clock: systemClock,
    location: Object.assign(new FakeLocationProvider(), locationFields),
  });
  await jest.advanceTimersByTimeAsync(10_000);
  return result;
}

test('returns the current fix with its accuracy and time', async () => {
  expect(await captureGpsWithProvider({})).toEqual({
    status: 'available',
    lat: 52.52,
    lng: 13.405,
    accuracyM: 10,
    fixTime: 1_000_000,
    isApproximate: false,
  });
});

test('a request that never returns ends as not available after 10 s', async () => {
  expect(await captureGpsWithProvider({ position: null })).toEqual({
    status: 'unavailable',
    reason: 'no_fix',
  });
});

test('without a current fix, an old last known position is flagged as approximate', async () => {
  const lastKnownFix = { lat: 48.1, lng: 11.5, accuracyM: 5, fixTime: 1000 };

  expect(await captureGpsWithProvider({ position: null, lastKnownFix })).toMatchObject({
    lat: 48.1,
    isApproximate: true,
  });
});

test.each(['permission_denied', 'services_disabled'])(
  'access %s is returned as the reason',
  async (access) => {
    expect(await captureGpsWithProvider({ access })).toEqual({ status: 'unavailable', reason: access });
  },
);

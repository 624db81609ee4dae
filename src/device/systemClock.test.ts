import { systemClock } from './systemClock';

beforeEach(() => jest.useFakeTimers({ now: 5000 }));
afterEach(() => jest.useRealTimers());

test('a timer fires after its delay', () => {
  const firingTimes = [];
  systemClock.startTimer(() => firingTimes.push(systemClock.getTime()), 1000);

  jest.runAllTimers();

  expect(firingTimes).toEqual([6000]);
});

test('a cancelled timer does not fire', () => {
  const callback = jest.fn();
  const cancelTimer = systemClock.startTimer(callback, 1000);

  cancelTimer();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});

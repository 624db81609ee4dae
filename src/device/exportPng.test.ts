import { exportPng } from './exportPng';

afterEach(() => jest.useRealTimers());

test('returns the base64 data of the drawing', async () => {
  await expect(exportPng({ toDataURL: (callback) => callback('iVBORw0KGgo=') })).resolves.toBe(
    'iVBORw0KGgo=',
  );
});

test('rejects if the callback receives no image', async () => {
  await expect(exportPng({ toDataURL: (callback) => callback() })).rejects.toThrow(
    'toDataURL returned no image',
  );
});

test('rejects if the callback never runs', async () => {
  jest.useFakeTimers();
  const result = exportPng({ toDataURL: () => undefined });
  jest.advanceTimersByTime(10_000);
  await expect(result).rejects.toThrow('toDataURL exceeded EXPORT_TIMEOUT_MS (10000)');
});

import { anonymizeError } from './anonymizeError';

function createError(message, frameLines) {
  return Object.assign(new TypeError(message), {
    stack: [`TypeError: ${message}`, ...frameLines].join('\n'),
  });
}

test.each([
  [
    'iOS',
    'saveAnswers (address at /private/var/containers/Bundle/Application/6F9619FF-8B86/Keyround.app/main.jsbundle:1:420)',
    { functionName: 'saveAnswers', fileName: 'main.jsbundle' },
  ],
  [
    'Android',
    '?anon_0_ (address at index.android.bundle:1:420)',
    { functionName: '?anon_0_', fileName: 'index.android.bundle' },
  ],
  [
    'Metro',
    'saveAnswers (http://phone.example:8081/index.bundle//&platform=ios&dev=true:1:420)',
    { functionName: 'saveAnswers', fileName: 'index.bundle' },
  ],
  ['V8', 'async /Users/greta/keyround/store.ts:1:420', { functionName: 'anonymous', fileName: 'store.ts' }],
])('a frame from %s loses its directory', (_, frameText, expected) => {
  expect(anonymizeError(createError('Failed', [`    at ${frameText}`]))).toEqual({
    errorClass: 'TypeError',
    stackFrames: [{ ...expected, line: 1, column: 420 }],
  });
});

test('a line of the message that has the form of a frame is left out', () => {
  const error = createError('Invalid note:\n    at Lindqvist (Greta.js:52:13)', [
    '    at parse (main.jsbundle:1:420)',
  ]);

  expect(anonymizeError(error).stackFrames).toEqual([
    { functionName: 'parse', fileName: 'main.jsbundle', line: 1, column: 420 },
  ]);
});

test('a message that was replaced after the stack was captured is left out', () => {
  const error = createError('Meet\n  at Lindqvist (flat 3, 10:30:00)', []);
  error.message = 'Save failed';

  expect(anonymizeError(error).stackFrames).toEqual([]);
});

test('a stack is cut to 30 frames', () => {
  const error = createError('Stack overflow', Array(100).fill('    at recurse (main.jsbundle:1:420)'));

  expect(anonymizeError(error).stackFrames).toHaveLength(30);
});

test('a name that is not an error class is replaced', () => {
  expect(anonymizeError(Object.assign(new Error(), { name: 'Lindqvist' })).errorClass).toBe('Error');
});

test('nothing of a thrown string is kept', () => {
  expect(anonymizeError('Greta Lindqvist')).toEqual({ errorClass: 'NonError', stackFrames: [] });
});

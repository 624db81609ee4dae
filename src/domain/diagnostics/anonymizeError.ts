import {
  errorClassSchema,
  MAX_STACK_FRAME_COUNT,
  stackFrameSchema,
  type StackFrame,
} from './diagnosticsEvent';

/** Hermes and V8 write a frame as `at <function> (<location>:<line>:<column>)`; V8 may omit the function. */
const FRAME_PATTERN = /^\s+at (?:async |new )?(?:(\S+) \()?(.+):(\d+):(\d+)\)?$/;

function parseStackFrame(text: string): StackFrame | undefined {
  const [, functionName = 'anonymous', location = '', line, column] = FRAME_PATTERN.exec(text) ?? [];
  // Metro starts the query of a bundle URL with `?` or `//&`.
  const fileName = location
    .replace(/(\?|\/\/&).*/, '')
    .split(/[\s/\\]/)
    .at(-1);
  return stackFrameSchema.safeParse({ functionName, fileName, line: Number(line), column: Number(column) })
    .data;
}

/** Returns the reportable fields of `error`. Its message is omitted, because it can contain user content. */
export function anonymizeError(error: unknown): { errorClass: string; stackFrames: StackFrame[] } {
  if (!(error instanceof Error)) return { errorClass: 'NonError', stackFrames: [] };
  // `stack` begins with the message, of which a later line can have the form of a frame.
  const frameLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    errorClass: errorClassSchema.safeParse(error.name).data ?? 'Error',
    stackFrames: frameLines.flatMap((text) => parseStackFrame(text) ?? []).slice(0, MAX_STACK_FRAME_COUNT),
  };
}

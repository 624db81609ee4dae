import { z } from 'zod';

// These schemas are the allowlist of what leaves a device without a user's action. No field holds free text,
// and none identifies a user, an organization or a device.

export const MAX_STACK_FRAME_COUNT = 30;
/** Larger than any event that `diagnosticsEventSchema` accepts. */
export const MAX_EVENT_BYTES = 10_000;

export const errorClassSchema = z.string().regex(/^[A-Za-z]{0,50}(Error|Exception)$/);

export const stackFrameSchema = z.strictObject({
  functionName: z.string().regex(/^[\w$.<>?]{1,100}$/),
  /** Without its directory, which on iOS contains an ID of the installation. */
  fileName: z.string().regex(/^[\w.-]{1,80}\.(jsbundle|bundle|hbc|[cm]?js|tsx?)$/),
  line: z.int().nonnegative(),
  column: z.int().nonnegative(),
});
export type StackFrame = z.infer<typeof stackFrameSchema>;

/** Such as `/processes/[processId]/form`. A segment has no digit, so an ID does not match. */
export const routePatternSchema = z
  .string()
  .max(200)
  .regex(/^\/$|^(\/(\+?[a-z-]+|\[[A-Za-z]+\]))+$/);

const appFields = {
  appVersion: z.string().regex(/^\d[\w.+-]{0,30}$/),
  platform: z.enum(['ios', 'android']),
};

export const diagnosticsEventSchema = z.discriminatedUnion('type', [
  z.strictObject({
    ...appFields,
    type: z.literal('error'),
    errorClass: errorClassSchema,
    stackFrames: z.array(stackFrameSchema).max(MAX_STACK_FRAME_COUNT),
    routePattern: routePatternSchema.nullable(),
  }),
  z.strictObject({
    ...appFields,
    type: z.literal('timing'),
    name: z.enum(['launch', 'sync']),
    durationMs: z.int().nonnegative(),
  }),
]);
export type DiagnosticsEvent = z.infer<typeof diagnosticsEventSchema>;

export type CaptureServices = object;

import type { CaptureServices } from '@/services/capture';

export const captureServices: CaptureServices = {};

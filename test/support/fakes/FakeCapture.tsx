import type { CaptureServices } from '@/services/capture';

export function createFakeCapture(): CaptureServices {
  return {};
}

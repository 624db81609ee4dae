import type { CaptureServices } from '@/services/capture';

export const previewCapture: CaptureServices = {};

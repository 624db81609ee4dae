import type { SvgHandle } from '@/services/capture';

const EXPORT_TIMEOUT_MS = 10_000;

/** On iOS the callback of `toDataURL` can receive no value, or never run. */
export function exportPng(svg: SvgHandle): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`toDataURL exceeded EXPORT_TIMEOUT_MS (${EXPORT_TIMEOUT_MS})`)),
      EXPORT_TIMEOUT_MS,
    );
    svg.toDataURL((base64) => {
      clearTimeout(timer);
      if (base64) resolve(base64);
      else reject(new Error('toDataURL returned no image'));
    });
  });
}

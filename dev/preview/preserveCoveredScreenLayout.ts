const COVERED_SCREEN_RULE =
  '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';

/** The web stack hides a covered screen with `display: none`, in which a virtualized list loses its position. */
export function preserveCoveredScreenLayout(): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: COVERED_SCREEN_RULE }));
}

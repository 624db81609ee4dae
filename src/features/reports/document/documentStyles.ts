import { HUES, LIGHT_COLORS as colors } from '@/theme/colors';

const HUE_STYLES = HUES.map(
  (hue) => `.hue-${hue} { --hue: ${colors[hue]}; --tint: ${colors.tint[hue]}; }`,
).join('\n');

// Widths are relative, because iOS and Android map CSS units to paper at different scales. Spacing is a top
// margin only, because a trailing margin can cause an empty last page. The printer sets the page size and margins.
export const DOCUMENT_STYLES = `
${HUE_STYLES}
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  color: ${colors.text};
  font: 9.5pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
}
strong { font-weight: 600; }
.unbreakable, .row, .pair { break-inside: avoid; }
.multiline { white-space: pre-wrap; }
.secondary { color: ${colors.secondaryText}; }
.caption { color: ${colors.secondaryText}; font-size: 8pt; }
.note { margin: 6pt 0 0; color: ${colors.neutral}; }
.introduction { padding: 6pt 0; color: ${colors.neutral}; }
.icon { flex: none; width: 1.15em; height: 1.15em; fill: currentColor; }

.letterhead { display: flex; align-items: baseline; justify-content: space-between; gap: 16pt; }
.organization { color: ${colors.navy}; font-size: 12pt; font-weight: 700; }
.letterhead-rule {
  height: 3pt;
  margin-top: 7pt;
  border-radius: 2pt;
  background: linear-gradient(90deg, ${colors.headerStart}, ${colors.headerEnd});
}
.title-row { display: flex; align-items: center; gap: 12pt; margin-top: 18pt; }
.title-text { flex: 1; }
h1 { color: ${colors.navy}; font-size: 21pt; line-height: 1.2; letter-spacing: -0.2pt; }
.tile { display: flex; padding: 10pt; border-radius: 10pt; background: var(--tint); color: var(--hue); font-size: 19pt; }
.title-row .tag { padding: 3pt 9pt; font-size: 9.5pt; }

.tag {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 3pt;
  padding: 1pt 6pt;
  border-radius: 20pt;
  background: var(--tint);
  color: var(--hue);
  font-size: 8pt;
  font-weight: 600;
  vertical-align: top;
  white-space: nowrap;
}
.banner {
  display: flex;
  gap: 6pt;
  margin-top: 6pt;
  padding: 7pt 10pt;
  border: 0.5pt solid var(--hue);
  border-radius: 7pt;
  background: var(--tint);
}
.banner .icon { height: 1.4em; }
.banner .icon, .banner strong { color: var(--hue); }
header + .banner { margin-top: 14pt; }

.facts { display: flex; flex-wrap: wrap; margin-top: 14pt; padding: 6pt; border-radius: 9pt; background: ${colors.page}; }
.fact { width: 33.33%; padding: 5pt 7pt; }

section { margin-top: 18pt; }
h2 { padding-bottom: 4pt; border-bottom: 1pt solid ${colors.navy}; color: ${colors.navy}; font-size: 12.5pt; }
h3 { margin-top: 9pt; padding: 4pt 8pt; border-radius: 5pt; background: ${colors.tint.navy}; color: ${colors.navy}; font-size: 10pt; }
h4 { padding: 7pt 0 2pt; font-size: inherit; font-weight: 600; }

.row { display: flex; align-items: flex-start; padding: 4.5pt 0; border-bottom: 0.5pt solid ${colors.divider}; }
.cell { flex: none; padding-right: 10pt; }
.cell:last-child { padding-right: 0; }
.cell.numeric { text-align: right; font-variant-numeric: tabular-nums; }
.pair { display: flex; justify-content: space-between; }
.pair > * { width: 48%; }
.pair > .row { width: 45%; justify-content: space-between; gap: 8pt; }

figure { padding-top: 3pt; }
figure img { display: block; max-width: 100%; max-height: 60mm; border-radius: 4pt; }
figcaption { margin-top: 3pt; font-size: 8pt; }
.placeholder {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 3pt;
  height: 26mm;
  padding: 6pt;
  border: 0.75pt dashed ${colors.warning};
  border-radius: 4pt;
  background: ${colors.tint.warning};
  color: ${colors.warning};
  font-size: 8pt;
  text-align: center;
}
.placeholder .icon { font-size: 14pt; }

.signature { margin-top: 8pt; padding: 9pt 11pt; border: 0.75pt solid ${colors.divider}; border-radius: 9pt; }
.signature-area { display: flex; align-items: center; height: 29mm; border-bottom: 0.75pt solid ${colors.text}; }
.signature-area img { max-width: 100%; max-height: 27mm; }
.signature-area .placeholder { flex: 1; }
.signer, .hash { margin-top: 4pt; }
.hash code { display: block; width: 32.5ch; font: 7.5pt/1.3 Menlo, 'Liberation Mono', monospace; word-break: break-all; }
footer { margin-top: 10pt; }
`;

/** Escapes `text` so that it can end neither the CSS string nor the style element. */
function toCssString(text: string): string {
  const escapedText = text.replace(
    /["\\<\p{Cc}]/gu,
    (character) => `\\${character.charCodeAt(0).toString(16)} `,
  );
  return `"${escapedText}"`;
}

/** Prints `text` and the page number on every page. iOS ignores page margin boxes. */
export function createPageFooterStyles(text: string): string {
  const textStyle = `color: ${colors.secondaryText}; font: 7.5pt Roboto, Helvetica, Arial, sans-serif;`;
  return `@page {
    @bottom-left { content: ${toCssString(text)}; ${textStyle} }
    @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap; ${textStyle} }
  }`;
}

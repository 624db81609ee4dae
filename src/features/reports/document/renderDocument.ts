import type { Language } from '@/domain/primitives';
import { html, type Html, type HtmlContent } from '@/domain/reports/html';
import type { Appearance } from '@/theme/appearances';

import { renderIcon, renderSecondary } from './documentParts';
import { createPageFooterStyles, DOCUMENT_STYLES } from './documentStyles';

export interface DocumentFrame {
  language: Language;
  organizationName: string;
  /** The kind of document, opposite the organization's name. */
  category: string;
  appearance: Appearance;
  title: string;
  subtitle: string;
  tag?: Html;
  /** Identifies the document on every page. */
  pageFooter: string;
}

/** Returns a self-contained HTML document for `Printer`. */
export function renderDocument(frame: DocumentFrame, body: HtmlContent): string {
  const styles = { markup: `<style>${DOCUMENT_STYLES}${createPageFooterStyles(frame.pageFooter)}</style>` };
  return html`<!doctype html>
    <html lang="${frame.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${frame.title} · ${frame.subtitle}</title>
        ${styles}
      </head>
      <body>
        <header>
          <div class="letterhead">
            <div class="organization">${frame.organizationName}</div>
            ${renderSecondary(frame.category)}
          </div>
          <div class="letterhead-rule"></div>
          <div class="title-row">
            <div class="tile hue-${frame.appearance.hue}">${renderIcon(frame.appearance.icon)}</div>
            <div class="title-text">
              <h1>${frame.title}</h1>
              ${renderSecondary(frame.subtitle)}
            </div>
            ${frame.tag}
          </div>
        </header>
        ${body}
      </body>
    </html>`.markup;
}

import { splitIntoChunks } from '@/domain/collections';
import { html, type Html, type HtmlContent } from '@/domain/reports/html';
import type { Appearance, IconName } from '@/theme/appearances';

import { ICON_SHAPES } from './iconShapes';

// A page may break between the blocks of an Html[], and not inside one. Rows are not table rows, because iOS
// breaks pages inside those.

export interface TableColumn {
  widthPercent: number;
  isNumeric?: boolean;
}

const LABELLED_ROW_COLUMNS: TableColumn[] = [{ widthPercent: 32 }, { widthPercent: 68 }];

export function renderIcon(icon: IconName): Html {
  return html`<svg class="icon" viewBox="0 0 512 512">${{ markup: ICON_SHAPES[icon] ?? '' }}</svg>`;
}

export function renderTag({ icon, hue }: Appearance, label: string): Html {
  return html`<span class="tag hue-${hue}">${renderIcon(icon)}${label}</span>`;
}

/** Preserves the line breaks of user text. */
export function renderMultiline(text: string): Html {
  return html`<span class="multiline">${text.trim()}</span>`;
}

export function renderSecondary(text: string): Html {
  return html`<span class="secondary">${text}</span>`;
}

export function renderCaption(text: string): Html {
  return html`<div class="caption">${text}</div>`;
}

export function renderNote(text: string): Html {
  return html`<p class="note">${text}</p>`;
}

export function renderBanner({ icon, hue }: Appearance, title: string, body = ''): Html {
  return html`<div class="banner hue-${hue}">
    ${renderIcon(icon)}
    <div>
      <strong>${title}</strong>
      <div>${renderMultiline(body)}</div>
    </div>
  </div>`;
}

export function renderFacts(facts: { label: string; value: string; detail?: string }[]): Html {
  return html`<div class="facts unbreakable">
    ${facts.map(
      ({ label, value, detail }) =>
        html`<div class="fact">
          ${renderCaption(label)}<strong>${value}</strong>
          <div>${detail}</div>
        </div>`,
    )}
  </div>`;
}

function renderRow(columns: TableColumn[], cells: HtmlContent[]): Html {
  return html`<div class="row">
    ${columns.map(
      ({ widthPercent, isNumeric }, columnIndex) =>
        html`<div class="cell ${isNumeric && 'numeric'}" style="width: ${widthPercent}%">
          ${cells[columnIndex]}
        </div>`,
    )}
  </div>`;
}

export function renderLabelledRow(label: HtmlContent, content: HtmlContent): Html {
  return renderRow(LABELLED_ROW_COLUMNS, [html`<div class="secondary">${label}</div>`, content]);
}

/** Places `items` side by side, two in each block. */
export function renderPairs(items: Html[]): Html[] {
  return splitIntoChunks(items, 2).map((pair) => html`<div class="pair">${pair}</div>`);
}

export function renderUnbreakable(...contents: HtmlContent[]): Html {
  return html`<div class="unbreakable">${contents}</div>`;
}

/** Joins `heading` to the first block, so that it never ends a page. iOS ignores `break-after: avoid`. */
export function prependHeading(heading: Html, [firstBlock, ...otherBlocks]: Html[]): Html[] {
  return [renderUnbreakable(heading, firstBlock), ...otherBlocks];
}

/** Joins the last two blocks, so that the last one never starts a page. */
export function joinLastBlocks(blocks: Html[]): Html[] {
  return [...blocks.slice(0, -2), renderUnbreakable(blocks.slice(-2))];
}

export function prependIntroduction(text: string | undefined, blocks: Html[]): Html[] {
  return text ? prependHeading(html`<p class="introduction">${renderMultiline(text)}</p>`, blocks) : blocks;
}

export function renderTable(columns: (TableColumn & { title: string })[], rows: HtmlContent[][]): Html[] {
  const titles = columns.map(({ title }) => renderCaption(title));
  const bodyRows = rows.map((cells) => renderRow(columns, cells));
  return prependHeading(renderRow(columns, titles), joinLastBlocks(bodyRows));
}

export function renderSection(title: string, blocks: Html[]): Html {
  return html`<section>${prependHeading(html`<h2>${title}</h2>`, joinLastBlocks(blocks))}</section>`;
}

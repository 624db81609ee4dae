/** Markup that is safe to insert. Create it with the `html` tag; only constants are wrapped directly. */
export interface Html {
  readonly markup: string;
}

/** Null, undefined and false render nothing, so that a condition can be written with `&&`. */
export type HtmlContent = Html | string | number | null | undefined | false | readonly HtmlContent[];

function renderContent(content: HtmlContent): string {
  if (content === null || content === undefined || content === false) return '';
  if (typeof content !== 'object') {
    return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return 'markup' in content ? content.markup : content.map(renderContent).join('');
}

/** Escapes each interpolated string for element content and quoted attributes. */
export function html(literals: TemplateStringsArray, ...contents: HtmlContent[]): Html {
  return { markup: literals.map((literal, index) => literal + renderContent(contents[index])).join('') };
}

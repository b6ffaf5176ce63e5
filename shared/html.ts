import escapeHtml from 'escape-html';

/** Markup that is safe to put in a page as it is. Wrap only constants in it by hand. */
export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | string | number | null | readonly Part[];

function render(part: Part): string {
  if (part instanceof Html) return part.markup;
  if (part === null) return '';
  return typeof part === 'object' ? part.map(render).join('') : escapeHtml(String(part));
}

/** A template whose values stay text, in elements and quoted attributes alike. */
export function html(strings: TemplateStringsArray, ...parts: Part[]): Html {
  return new Html(String.raw({ raw: strings }, ...parts.map(render)));
}

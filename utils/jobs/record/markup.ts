import escapeHtml from 'escape-html';

export interface Markup {
  html: string;
}

/** Null and false render nothing. */
type MarkupContent = string | Markup | null | false | MarkupContent[];

function renderContent(content: MarkupContent): string {
  if (!content) return '';
  if (Array.isArray(content)) return content.map(renderContent).join('');
  return typeof content === 'string' ? escapeHtml(content) : content.html;
}

/** A template tag that escapes every interpolated string, so that no user's text can become HTML. */
export function buildMarkup(literals: TemplateStringsArray, ...contents: MarkupContent[]): Markup {
  return { html: String.raw({ raw: literals }, ...contents.map(renderContent)) };
}

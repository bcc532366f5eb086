// Stands for an answer or an escaped character while the author's marks are read.
const SLOT = '\uFFFC';
const LITERAL = /\\([\\*_#[\]])|\uFFFC/g;
const HEADING = /^#{1,6} +(.*)$/gm;
const LINE_BREAK = /<br ?\/?>/gi;
const STYLING_TAG = /<\/?(?:span|font)\b[^<>]*>/gi;

// The runs are bounded, so that a text full of unclosed marks is still read quickly.
const MARKED = new RegExp(
  [
    /(\*\*|__)(?=[^\s_])(.{1,2000}?\*?)\1/,
    /\*(?=[^\s*])([^*\n]{0,2000}[^\s*])\*/,
    /\b_(?=[^\s_])([^_\n]{1,2000})_\b/,
    /\[([^[\]\n]{1,2000})\]\((https?:\/\/[^\s)\uFFFC]{1,2000})\)/,
  ]
    .map(({ source }) => source)
    .join('|'),
  'g',
);

function spansIn(text, look) {
  const spans = [];
  let end = 0;
  for (const match of text.matchAll(MARKED)) {
    const [whole, , bold, starred, underscored, linked, url] = match;
    const added = bold ? { bold: true } : url ? { url } : { italic: true };
    spans.push(
      { ...look, text: text.slice(end, match.index) },
      ...spansIn(bold ?? starred ?? underscored ?? linked, { ...look, ...added }),
    );
    end = match.index + whole.length;
  }
  return [...spans, { ...look, text: text.slice(end) }];
}

/**
 * Turns `[{ text, isAnswer }]` into `[{ text, bold?, italic?, url? }]`. Only the author's parts
 * are read as Markdown: an answer stays as it was typed.
 */
export function parseMarkdown(parts) {
  const literals = [];
  const slotFor = (text) => literals.push(text) && SLOT;
  const source = parts
    .map(({ text, isAnswer }) =>
      isAnswer ? slotFor(text) : text.replace(LITERAL, (whole, mark) => slotFor(mark ?? whole)),
    )
    .join('')
    .replace(LINE_BREAK, '\n')
    .replace(STYLING_TAG, (tag) => (tag.includes(SLOT) ? tag : ''));

  return source
    .split(HEADING)
    .flatMap((text, index) => spansIn(text, index % 2 ? { bold: true } : {}))
    .map((span) => ({ ...span, text: span.text.replaceAll(SLOT, () => literals.shift()) }))
    .filter(({ text }) => text);
}

export const plainText = (parts) =>
  parseMarkdown(parts)
    .map(({ text }) => text)
    .join('');

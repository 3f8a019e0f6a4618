// Prints tables to PDF in the ways that different programs do.
const { deflateSync } = require('node:zlib');

const NARROW = { ' ': 278, '.': 278, ',': 278, '/': 278, I: 278, i: 222, l: 222, t: 278, f: 278, j: 222, '-': 333, r: 333, '(': 333, ')': 333, "'": 191, ':': 278, '*': 389, '+': 584, '|': 260 }; // prettier-ignore
const LETTERS = { 500: 'Jcksvxyz', 611: 'FTZ', 667: 'ABEKPSVXY', 722: 'CDHNRUw', 778: 'GOQ', 833: 'Mm', 944: 'W' }; // prettier-ignore

function widthOf(text, { font, size }) {
  const of = (char) =>
    NARROW[char] ??
    Number(Object.keys(LETTERS).find((width) => LETTERS[width].includes(char)) ?? 556);
  return (
    ([...text].reduce((sum, char) => sum + (font === 'Courier' ? 600 : of(char)), 0) * size) / 1000
  );
}

function wrap(text, length) {
  const lines = [''];
  for (const word of text.split(' ')) {
    const longer = `${lines.at(-1)} ${word}`.trim();
    if (longer.length > length && lines.at(-1)) lines.push(word);
    else lines[lines.length - 1] = longer;
  }
  return lines;
}

const PLAIN = {
  font: 'Helvetica',
  size: 7,
  /** cell, row (cells padded with spaces), loose (one space between them), piped, or character. */
  strings: 'cell',
  /** A long name wraps at the top, middle or bottom of its row, or runs over the next column. */
  names: 'top',
  headings: 'left',
  wrapsHeadings: false,
  repeatsHeadings: true,
  padding: 3,
  /** The page's drawing turned by this many quarters. */
  turns: 0,
  rowsPerPage: 12,
};
const NAME_LENGTH = 20;

/** One row as lines of positioned strings: [x, lines below the row's top, text]. */
function rowTexts(cells, columns, style, isHeading) {
  const isOneString = ['row', 'loose', 'piped'].includes(style.strings);
  const wrapped = cells.map((cell, at) => {
    if (isHeading) return style.wrapsHeadings && !isOneString ? wrap(cell, 7) : [cell];
    const wraps =
      columns[at].isName &&
      style.names !== 'over' &&
      ['cell', 'character', 'row'].includes(style.strings);
    return wraps ? wrap(cell, NAME_LENGTH) : [cell];
  });
  const height = Math.max(...wrapped.map(({ length }) => length));
  if (isOneString) {
    const lineAt = (line) => wrapped.map((lines) => lines[line] ?? '');
    const joined = {
      loose: (parts) => parts.filter(Boolean).join(' '),
      piped: (parts) => parts.join(' | '),
      row: (parts) =>
        parts
          .map((part, at) => part[columns[at].isAmount ? 'padStart' : 'padEnd'](columns[at].length))
          .join(' '),
    }[style.strings];
    return {
      height,
      texts: Array.from({ length: height }, (_, line) => [20, line, joined(lineAt(line))]),
    };
  }
  const texts = wrapped.flatMap((lines, at) => {
    const { left, width, isAmount } = columns[at];
    const align = isHeading ? style.headings : isAmount ? 'right' : 'left';
    const first = (height - lines.length) * ({ middle: 0.5, bottom: 1 }[style.names] ?? 0);
    return lines.map((text, line) => [
      left + (width - widthOf(text, style)) * { left: 0, centre: 0.5, right: 1 }[align],
      first + line,
      text,
    ]);
  });
  return { height, texts };
}

function columnsOf(headings, rows, style) {
  let left = 20;
  return headings.map((heading, at) => {
    const isName = /name/i.test(heading);
    const values = rows.map((row) => row[at]);
    const fitted =
      isName && (style.names !== 'over' || style.strings !== 'row')
        ? ['N'.repeat(NAME_LENGTH)]
        : values;
    const all = [heading, ...fitted];
    const width = Math.max(...all.map((text) => widthOf(text, style)));
    const column = {
      left,
      width,
      isName,
      length: Math.max(...all.map(({ length }) => length)),
      isAmount: /prem|com|gst|sum/i.test(heading),
    };
    left += width + 6;
    return column;
  });
}

/** The pages of `{ titles, headings, rows, totals, footer }`, each as [x, y, text] strings. */
exports.layOut = ({ titles = [], headings, rows, totals = [], footer }, chosen = {}) => {
  const style = { ...PLAIN, ...chosen };
  const columns = columnsOf(headings, rows, style);
  const pitch = style.size * 1.15;
  const count = Math.max(1, Math.ceil(rows.length / style.rowsPerPage));
  return Array.from({ length: count }, (_, page) => {
    const texts = [];
    let y = 570;
    const note = (text) => texts.push([20, (y -= style.size * 1.7) + style.size * 1.7, text]);
    const add = (cells, isHeading) => {
      const row = rowTexts(cells, columns, style, isHeading);
      texts.push(...row.texts.map(([x, line, text]) => [x, y - line * pitch, text]));
      y -= row.height * pitch + style.padding;
    };
    if (page === 0) titles.forEach(note);
    if (page === 0 || style.repeatsHeadings) add(headings, true);
    for (const row of rows.slice(page * style.rowsPerPage, (page + 1) * style.rowsPerPage))
      add(row);
    if (page === count - 1) totals.forEach(note);
    if (footer) texts.push([20, 20, footer(page + 1)]);
    return texts.filter(([, , text]) => text.trim());
  });
};

const TURNS = ['', '0 1 -1 0 842 0 cm', '-1 0 0 -1 842 842 cm', '0 -1 1 0 0 842 cm'];

/** A PDF whose pages have these drawings. */
exports.pdfOf = (drawings, font = 'Helvetica') => {
  const kids = drawings.map((_, page) => `${4 + 2 * page} 0 R`).join(' ');
  const objects = [
    '<</Type /Catalog /Pages 2 0 R>>',
    `<</Type /Pages /Kids [${kids}] /Count ${drawings.length} /MediaBox [0 0 842 842]>>`,
    `<</Type /Font /BaseFont /${font} /Subtype /Type1 /Encoding /WinAnsiEncoding>>`,
    ...drawings.flatMap((drawing, page) => {
      const packed = deflateSync(drawing).toString('latin1');
      return [
        `<</Type /Page /Parent 2 0 R /Resources <</Font <</F1 3 0 R>>>> /Contents ${5 + 2 * page} 0 R>>`,
        `<</Filter /FlateDecode /Length ${packed.length}>>\nstream\n${packed}\nendstream`,
      ];
    }),
  ];
  let [file, index] = ['%PDF-1.4\n', ''];
  objects.forEach((body, at) => {
    index += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${at + 1} 0 obj\n${body}\nendobj\n`;
  });
  const size = objects.length + 1;
  const trailer = `trailer\n<</Size ${size} /Root 1 0 R>>\nstartxref\n${file.length}\n%%EOF\n`;
  return Buffer.from(`${file}xref\n0 ${size}\n0000000000 65535 f \n${index}${trailer}`, 'latin1');
};

exports.print = (pages, chosen = {}) => {
  const style = { ...PLAIN, ...chosen };
  const apart = ([x, y, text]) =>
    [...text]
      .map((char, at) => [x + widthOf(text.slice(0, at), style), y, char])
      .filter(([, , char]) => char !== ' ');
  const draw = ([x, y, text]) =>
    `BT /F1 ${style.size} Tf ${x.toFixed(2)} ${y.toFixed(2)} Td (${text.replace(/[()]/g, '\\$&')}) Tj ET`;
  const drawings = pages.map((texts) =>
    [
      TURNS[style.turns],
      ...(style.strings === 'character' ? texts.flatMap(apart) : texts).map(draw),
    ].join('\n')
  );
  return exports.pdfOf(drawings, style.font);
};

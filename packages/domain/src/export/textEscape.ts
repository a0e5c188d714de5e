const ESCAPE_CHARACTER = "'";

// A spreadsheet that expects semicolons or tabs also starts a cell at those, and at a line break.
const CELL_START = String.raw`(^|[;\t\r\n])`;
// The escape character is included, so that text which starts with it survives `unescapeText`.
const FORMULA_AHEAD = String.raw`(?=[ "]*['=+\-@＝＋－＠])`;

const UNESCAPED_FORMULA = new RegExp(`${CELL_START}${FORMULA_AHEAD}`, 'g');
const ESCAPED_FORMULA = new RegExp(`${CELL_START}${ESCAPE_CHARACTER}${FORMULA_AHEAD}`, 'g');
// A spreadsheet converts such text to a number or a date, which destroys a barcode or `1/2`.
const NUMERIC_TEXT = /^\d[\d .,:/%-]*$/;

/** Makes a spreadsheet treat `text` as text: never as a formula, a number or a date. */
export function escapeText(text: string): string {
  if (NUMERIC_TEXT.test(text)) return `${ESCAPE_CHARACTER}${text}`;
  return text.replace(UNESCAPED_FORMULA, `$1${ESCAPE_CHARACTER}`);
}

/** The inverse of `escapeText`. */
export function unescapeText(cell: string): string {
  if (cell.startsWith(ESCAPE_CHARACTER) && NUMERIC_TEXT.test(cell.slice(1))) return cell.slice(1);
  return cell.replace(ESCAPED_FORMULA, '$1');
}

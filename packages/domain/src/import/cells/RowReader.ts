import type { ValueRange } from '../../units';
import type { ImportField } from '../mapping/fields';
import type { ColumnParser } from './columnParsers';
import type { WrittenDateTime } from './dateTimes';
import type { Dimension } from './dimensions';
import { createExcerpt, isMissingValue, normalizeLabel, toStorableText } from './text';

const TRUE_LABEL = /^(true|1|1 0|yes|y|x|deleted|wahr|vrai|verdadero|verdadeiro|vero|waar|sant)$/;

export interface QuantityRule {
  dimension: Dimension;
  /** The range of the row schema, in the stored unit. */
  range: ValueRange;
  /** The column that states the unit of each row, if the file has one. */
  unitField?: ImportField;
}

/**
 * Reads the fields of one row. A field that is unmapped, empty or unreadable is `null`, and an
 * unreadable one adds to `causes`.
 */
export class RowReader {
  readonly causes: string[];
  private readonly cells: string[];
  private readonly parsers: ReadonlyMap<ImportField, ColumnParser>;

  constructor(
    cells: string[],
    parsers: ReadonlyMap<ImportField, ColumnParser>,
    causes: string[] = [],
  ) {
    this.causes = causes;
    this.cells = cells;
    this.parsers = parsers;
  }

  /** Returns a reader of this row with `cell` under `field`. It shares `causes` with this one. */
  replaceCell(field: ImportField, cell: string): RowReader {
    const columnIndex = this.parsers.get(field)?.index;
    const cells = this.cells.map((oldCell, index) => (index === columnIndex ? cell : oldCell));
    return new RowReader(cells, this.parsers, this.causes);
  }

  repeatsHeader(field: ImportField): boolean {
    return this.getCell(field) === this.parsers.get(field)?.header;
  }

  hasColumn(field: ImportField): boolean {
    return this.parsers.has(field);
  }

  getCell(field: ImportField): string {
    return this.getColumnCell(this.parsers.get(field));
  }

  private getColumnCell(parser: ColumnParser | undefined): string {
    return parser ? (this.cells[parser.index]?.trim() ?? '') : '';
  }

  /** Returns `fallbackField` when the file has its column and the cell of `field` is empty. */
  selectField(field: ImportField, fallbackField: ImportField): ImportField {
    return this.hasColumn(fallbackField) && this.getCell(field) === '' ? fallbackField : field;
  }

  hasSameCells(other: RowReader, fields: readonly ImportField[]): boolean {
    return fields.every((field) => this.getCell(field) === other.getCell(field));
  }

  /** `predicate` completes a sentence about the cell, such as `is not a number`. */
  rejectCell(field: ImportField, predicate: string): null {
    const header = this.parsers.get(field)?.header ?? '';
    this.causes.push(`“${createExcerpt(this.getCell(field))}” under ${header} ${predicate}.`);
    return null;
  }

  readText(field: ImportField, maxLength: number): string {
    return toStorableText(this.getCell(field), maxLength);
  }

  /** Returns the cell as `normalizeLabel` does. */
  readLabel(field: ImportField): string {
    const parser = this.parsers.get(field);
    return parser?.parseLabel(this.getColumnCell(parser)) ?? '';
  }

  readBoolean(field: ImportField): boolean {
    return this.hasColumn(field) && TRUE_LABEL.test(this.readLabel(field));
  }

  readDateTime(field: ImportField): WrittenDateTime | null {
    const cell = this.getCell(field);
    if (isMissingValue(cell)) return null;
    const predicate = field === 'date' ? 'is not a date' : 'is not a time';
    return this.parsers.get(field)?.parseDateTime(cell) ?? this.rejectCell(field, predicate);
  }

  /** Returns the cell if it is a number without a unit. It adds no cause. */
  peekNumber(field: ImportField): number | null {
    const [term] = this.parsers.get(field)?.parseTerms(this.getCell(field)) ?? [];
    return term?.unitName === '' ? term.value : null;
  }

  /** Returns the value in the stored unit. Exports write 0 for "not recorded", so 0 is `null`. */
  readQuantity(field: ImportField, { dimension, range, unitField }: QuantityRule): number | null {
    const parser = this.parsers.get(field);
    const cell = this.getColumnCell(parser);
    if (!parser || cell === '') return null;
    const terms = parser.parseTerms(cell);
    if (!terms) return isMissingValue(cell) ? null : this.rejectCell(field, 'is not a number');

    const rowUnitName = unitField ? this.readLabel(unitField) : '';
    let total = 0;
    for (const { value, unitName } of terms) {
      // Zero is the same in every unit, so it raises no question.
      if (value === 0) continue;
      const statedUnitName = unitName === '' ? rowUnitName : normalizeLabel(unitName);
      const factor =
        statedUnitName === ''
          ? parser.getDefaultFactor(dimension, cell)
          : dimension.factorsByUnitName.get(statedUnitName);
      if (factor === undefined) return this.rejectCell(field, 'has an unknown unit');
      total += value * factor;
    }
    if (total === 0) return null;
    if (total >= range.min && total <= range.max) return total;
    return this.rejectCell(field, total < range.min ? 'is too low' : 'is too high');
  }
}

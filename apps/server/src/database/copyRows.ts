import { appendFileSync, createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { Transaction } from 'sequelize';

const CHUNK_LENGTH = 1 << 20;

/** A `string[]` fills a `text[]` column. A geometry column takes EWKT or hex EWKB text. */
export type CopyValue = string | number | boolean | null | readonly string[];

function formatCsvField(value: CopyValue): string {
  if (value === null) return '';
  if (typeof value === 'string') return `"${value.replaceAll('\0', '').replaceAll('"', '""')}"`;
  if (typeof value !== 'object') return String(value);
  const elements = value.map((element) => `"${element.replace(/["\\]/g, '\\$&')}"`);
  return formatCsvField(`{${elements.join(',')}}`);
}

function formatCsvRow(row: readonly CopyValue[]): string {
  return `${row.map(formatCsvField).join(',')}\n`;
}

function* formatCsvChunks(rows: Iterable<readonly CopyValue[]>): Generator<string> {
  let chunk = '';
  for (const row of rows) {
    chunk += formatCsvRow(row);
    if (chunk.length < CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
  }
  yield chunk;
}

function copyCsv(
  transaction: Transaction,
  target: string,
  source: Iterable<string> | NodeJS.ReadableStream,
): Promise<void> {
  // Sequelize 6 has no COPY API, and its types omit the transaction's pg client.
  const { connection } = transaction as Transaction & { connection: pg.Client };
  return pipeline(source, connection.query(copyFrom(`COPY ${target} FROM STDIN (FORMAT csv)`)));
}

/** Bulk-inserts `rows` into `target`, which has the form `table (column, ...)`. */
export function copyRows(
  transaction: Transaction,
  target: string,
  rows: Iterable<readonly CopyValue[]>,
): Promise<void> {
  return copyCsv(transaction, target, formatCsvChunks(rows));
}

/** Collects rows in a file for a later bulk insert, so that memory use stays constant. */
export class RowSpool {
  private pendingText = '';

  constructor(private readonly filePath: string) {}

  addRow(row: readonly CopyValue[]): void {
    this.pendingText += formatCsvRow(row);
    if (this.pendingText.length >= CHUNK_LENGTH) this.flushRows();
  }

  /** `target` has the form `table (column, ...)`. */
  copyInto(transaction: Transaction, target: string): Promise<void> {
    this.flushRows();
    return copyCsv(transaction, target, createReadStream(this.filePath));
  }

  private flushRows(): void {
    appendFileSync(this.filePath, this.pendingText);
    this.pendingText = '';
  }
}

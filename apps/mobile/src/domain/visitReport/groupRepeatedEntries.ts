import type { HistoryEntry } from '../lesions/lesionHistory';

export interface HistoryRow extends HistoryEntry {
  /** The dates of the entries that follow this one and only repeat it. */
  repeatDates: string[];
}

/** Weeks of "About the same" become one row, so that a change stands out. No note is dropped. */
export function groupRepeatedEntries(entries: readonly HistoryEntry[]): HistoryRow[] {
  const rows: HistoryRow[] = [];
  for (const entry of entries) {
    const lastRow = rows.at(-1);
    if (entry.type === 'same' && lastRow?.type === 'same' && !entry.note && !lastRow.note) {
      lastRow.repeatDates.push(entry.localDate);
    } else {
      rows.push({ ...entry, repeatDates: [] });
    }
  }
  return rows;
}

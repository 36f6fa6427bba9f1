import libraryIndex from '../../content/libraryIndex.json';
import type { Pack, PackId } from '../../content/pack';
import { PACKS } from '../../content/packCatalog';

export interface LibraryEntry {
  title: string;
  href: string;
  summary: string;
  publisher: string;
}

const LIBRARY_INDEX: Readonly<Record<string, readonly LibraryEntry[]>> = libraryIndex;
const WORDS_PER_MINUTE = 120;

export function getPack(packId: PackId): Pack {
  const pack = PACKS.find(({ id }) => id === packId);
  if (!pack) throw new Error(`Unknown pack: packId=${packId}`);
  return pack;
}

export function listConditionCodes(pack: Pack): string[] {
  return pack.conditionCode ? [pack.conditionCode, ...(pack.relatedConditionCodes ?? [])] : [];
}

export function findPackByConditionCode(conditionCode: string): Pack | undefined {
  return PACKS.find((pack) => listConditionCodes(pack).includes(conditionCode));
}

/** Returns the LibraryIndex entries for `conditionCodes`, one per URL. */
export function listLibraryEntries(conditionCodes: readonly string[]): LibraryEntry[] {
  return conditionCodes
    .flatMap((conditionCode) => LIBRARY_INDEX[conditionCode] ?? [])
    .filter(
      (entry, index, entries) => entries.findIndex(({ href }) => href === entry.href) === index,
    );
}

export function countWords(pack: Pack): number {
  return pack.bodyMd.split(/\s+/).filter((token) => /\w/.test(token)).length;
}

export function estimateReadingMinutes(pack: Pack): number {
  return Math.ceil(countWords(pack) / WORDS_PER_MINUTE);
}

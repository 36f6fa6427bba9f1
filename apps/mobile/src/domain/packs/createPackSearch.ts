import MiniSearch, { type SearchResult } from 'minisearch';

import type { Pack, PackId } from '../../content/pack';
import { PACKS } from '../../content/packCatalog';
import { getPack } from './packLookup';

export interface PackPassage {
  packId: PackId;
  packTitle: string;
  heading: string;
  /** Plain text, without Markdown emphasis. */
  text: string;
}

export interface PackSearch {
  /** Returns packs for a query that may be incomplete or misspelled, best match first. */
  searchPacks(query: string): Pack[];
  /** Returns the sections that best match `question`; none when it shares no term with any pack. */
  searchPassages(question: string, maxPassageCount: number): PackPassage[];
}

const STOP_WORDS = new Set(
  `a about after all am an and any are as at be been but by can could did do does doing for from get
  got had has have how i if in is it its keep long me much my of often on or s should so some t than
  that the them there they this to too use very was what when where which who why will with would
  you your`.split(/\s+/),
);
/** These occur in nearly every pack, so at full weight they would outrank the query's topic. */
const GENERIC_TERMS = new Set(['tooth', 'teeth', 'mouth', 'dentist']);
const GENERIC_TERM_BOOST = 0.2;
const MAX_QUERY_TERM_COUNT = 32;
/** Results that score under this fraction of the best result match only on incidental words. */
const MIN_RELATIVE_SCORE = 0.2;

/** Each index is built on its first search, which keeps that work out of app launch. */
export function createPackSearch(): PackSearch {
  let packIndex: MiniSearch | undefined;
  let passageIndex: MiniSearch | undefined;

  return {
    searchPacks(query) {
      packIndex ??= buildIndex(PACKS, { title: 6, keywords: 5, summary: 2, bodyMd: 1 });
      return searchIndex(packIndex, query, true).map(({ id }) => getPack(id as PackId));
    },
    searchPassages(question, maxPassageCount) {
      const passages = PACKS.flatMap(splitIntoPassages);
      passageIndex ??= buildIndex(
        passages.map((passage, id) => ({
          ...passage,
          id,
          keywords: getPack(passage.packId).keywords,
        })),
        { packTitle: 2, keywords: 2, heading: 1, text: 1.5 },
      );
      return searchIndex(passageIndex, question, false)
        .slice(0, maxPassageCount)
        .flatMap(({ id }) => passages[id as number] ?? []);
    },
  };
}

function buildIndex(
  documents: readonly object[],
  boostByField: Record<string, number>,
): MiniSearch {
  const index = new MiniSearch({
    fields: Object.keys(boostByField),
    processTerm: normalizeTerm,
    searchOptions: { boost: boostByField },
  });
  index.addAll(documents);
  return index;
}

function searchIndex(index: MiniSearch, query: string, isPrefixSearch: boolean): SearchResult[] {
  const terms = query.split(/[\s.,;:!?/-]+/).slice(0, MAX_QUERY_TERM_COUNT);
  // Typos are corrected only in unknown terms, so that "canker" does not also find "cancer".
  const getEditDistance = (term: string): number =>
    term.length < 4 || index.search(term, { prefix: isPrefixSearch }).length > 0
      ? 0
      : term.length < 6
        ? 1
        : 2;
  const results = index.search(terms.join(' '), {
    prefix: isPrefixSearch,
    fuzzy: getEditDistance,
    boostTerm: (term) => (GENERIC_TERMS.has(term) ? GENERIC_TERM_BOOST : 1),
  });
  const minScore = (results[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
  return results.filter(({ score }) => score >= minScore);
}

function normalizeTerm(term: string): string | null {
  const lowercaseTerm = term.toLowerCase();
  if (STOP_WORDS.has(lowercaseTerm)) return null;
  return lowercaseTerm.replace(/([a-z]{2}[^siu])s$/, '$1');
}

function splitIntoPassages(pack: Pack): PackPassage[] {
  return pack.bodyMd
    .split(/^## /m)
    .slice(1)
    .map((section) => {
      const [heading = '', ...lines] = section.replaceAll('**', '').trim().split(/\n+/);
      return { packId: pack.id, packTitle: pack.title, heading, text: lines.join('\n') };
    });
}

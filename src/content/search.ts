import MiniSearch, { type SearchOptions } from 'minisearch';
import { checklists, getChecklist, getSectionItems } from './index';
import type { Checklist } from './schema';

const LEADING_KEYWORD_COUNT = 4;
const MINIMUM_FUZZY_LENGTH = 4;
const FILLER_WORDS = ['and', 'for', 'has', 'not', 'she', 'the', 'with'];

const tokenize = (text: string): string[] =>
  text
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[^a-z0-9à-ÿ]+/)
    .filter(Boolean);

/** Indexed so that a word that is both misspelled and unfinished still matches. */
const listPrefixes = (word: string): string[] =>
  Array.from({ length: word.length - MINIMUM_FUZZY_LENGTH }, (_, index) =>
    word.slice(0, MINIMUM_FUZZY_LENGTH + index),
  );

const createDocument = (checklist: Checklist) => ({
  id: checklist.id,
  title: checklist.title,
  titlePrefixes: tokenize(checklist.title).flatMap(listPrefixes).join(' '),
  leadingKeywords: checklist.keywords.slice(0, LEADING_KEYWORD_COUNT).join(' '),
  keywords: checklist.keywords.slice(LEADING_KEYWORD_COUNT).join(' '),
  summary: checklist.summary,
  drugs: getSectionItems(checklist)
    .medication.map(item => item.medication.drugId)
    .join(' '),
});

const WORD_FIELDS = [
  'title',
  'leadingKeywords',
  'keywords',
  'summary',
  'drugs',
];

const createIndex = (): MiniSearch => {
  const index = new MiniSearch({
    fields: [...WORD_FIELDS, 'titlePrefixes'],
    tokenize,
    searchOptions: {
      fields: WORD_FIELDS,
      boost: { title: 4, leadingKeywords: 3, summary: 0.5, drugs: 0.2 },
      boostDocument: id => (getChecklist(id).category === 'common' ? 2 : 1),
      combineWith: 'AND',
    },
  });
  index.addAll(checklists.map(createDocument));
  return index;
};

let cachedIndex: MiniSearch | undefined;

/** The index is built on the first search, so that launch does not pay for it. */
const getIndex = (): MiniSearch => (cachedIndex ??= createIndex());

const allowEdits = (editsPerCharacter: number) => (word: string) => {
  if (word.length < MINIMUM_FUZZY_LENGTH) {
    return false;
  }
  // Two edits would turn "hypoglycemia" into its opposite.
  return word.startsWith('hypo') ? 1 : editsPerCharacter;
};

/** From strict to lenient. The first that finds anything gives the results. */
const STRATEGIES: SearchOptions[] = [
  { prefix: true },
  { prefix: true, fuzzy: allowEdits(0.2) },
  {
    prefix: true,
    fuzzy: allowEdits(0.3),
    fields: [...WORD_FIELDS, 'titlePrefixes'],
  },
  {
    combineWith: 'OR',
    fuzzy: allowEdits(0.2),
    processTerm: word =>
      word.length > 2 && !FILLER_WORDS.includes(word) && word,
  },
];

const findMatches = (query: string): Checklist[] => {
  for (const strategy of STRATEGIES) {
    const results = getIndex().search(query, strategy);
    if (results.length > 0) {
      return results.map(result => getChecklist(result.id));
    }
  }
  return [];
};

/**
 * Lower is better. Keywords are listed most specific first, so a checklist that
 * has the whole query as an early keyword outranks one that has it as a late one.
 */
const getPhraseRank = (checklist: Checklist, phrase: string): number => {
  const phraseIndex = [checklist.title, ...checklist.keywords].findIndex(
    text => tokenize(text).join(' ') === phrase,
  );
  return phraseIndex === -1 ? Number.MAX_SAFE_INTEGER : phraseIndex;
};

/** Returns the matching checklists, best first; all of them for a blank query. */
export const searchChecklists = (query: string): Checklist[] => {
  if (query.trim() === '') {
    return checklists;
  }
  const phrase = tokenize(query).join(' ');
  return findMatches(phrase)
    .map(checklist => ({ checklist, rank: getPhraseRank(checklist, phrase) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ checklist }) => checklist);
};

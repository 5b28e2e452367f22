// The storage format. A change here needs a new FORMAT_VERSION and a migration: see docs/data.md.
import { toMonth } from '../../domain/calendar';

export const FORMAT_VERSION = 1;
export const MANIFEST_KEY = 'manifest';

/** State slices stored whole, one value each. */
export const DOCUMENT_NAMES = ['settings', 'bookTimer', 'account'];

// `chunkSize` is the most records in one value. At the text limits each chunk is under 500 kB.
const COLLECTIONS = {
  goals: { chunkSize: 100 },
  flows: { chunkSize: 1 },
  objections: { chunkSize: 50 },
  replyStats: { chunkSize: 20 },
  products: { chunkSize: 10 },
  quizResults: { chunkSize: 100 },
  weeklyReviews: { chunkSize: 25 },
  salaryMonths: { chunkSize: 60 },
  bonuses: { chunkSize: 60 },
  finishedDrillDates: { chunkSize: 400 },
  dailyTotals: { chunkSize: 31, getPartition: totals => toMonth(totals.id) },
};

const LOGS = {
  sessions: { chunkSize: 50, getPartition: session => toMonth(session.date) },
  rounds: { chunkSize: 100, getPartition: round => toMonth(round.date) },
};

const TABLES = { ...COLLECTIONS, ...LOGS };

/** Tables read at launch and held in the Redux state as `{ [id]: record }`. */
export const COLLECTION_NAMES = Object.keys(COLLECTIONS);

/** Tables that stay in storage and are read one month at a time. */
export const LOG_NAMES = Object.keys(LOGS);

export function getChunkSize(table) {
  return TABLES[table].chunkSize;
}

export function getPartition(table, record) {
  return TABLES[table].getPartition?.(record) ?? 'all';
}

/** Returns the path `<table>/<partition>`, under which the chunks are numbered from 0. */
export function getPartitionPath(table, record) {
  return `${table}/${getPartition(table, record)}`;
}

export function toStorageKey(generation, path) {
  return `${generation}/${path}`;
}

/** Parses `<generation>/<document>` or `<generation>/<table>/<partition>/<chunkIndex>`. */
export function parseStorageKey(key) {
  const [generation, name, partition, chunkIndex] = key.split('/');
  return { key, generation: Number(generation), name, partition, chunkIndex: Number(chunkIndex) };
}

export function serializeManifest(generation) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, generation });
}

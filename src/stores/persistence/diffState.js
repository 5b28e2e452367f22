import { COLLECTION_NAMES, DOCUMENT_NAMES } from './format';

function diffCollection(table, savedRecords, records) {
  if (savedRecords === records) return [];
  const changes = [];
  for (const id of Object.keys(savedRecords)) {
    if (!records[id]) changes.push({ table, type: 'remove', record: savedRecords[id] });
  }
  for (const id of Object.keys(records)) {
    if (records[id] !== savedRecords[id]) {
      changes.push({ table, type: savedRecords[id] ? 'update' : 'insert', record: records[id] });
    }
  }
  return changes;
}

/** Compares two Redux states by reference and returns what a commit must write. */
export function diffState(savedState, state) {
  const changedNames = DOCUMENT_NAMES.filter(name => savedState[name] !== state[name]);
  return {
    documents: Object.fromEntries(changedNames.map(name => [name, state[name]])),
    changes: COLLECTION_NAMES.flatMap(name => diffCollection(name, savedState[name], state[name])),
  };
}

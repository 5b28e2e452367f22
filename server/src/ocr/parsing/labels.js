import { distance } from 'fastest-levenshtein';
import { hasReliableLetters } from './confidence.js';
import { UNCLASSIFIED_ROLES } from './roles.js';
import { createKeywordMatcher, isJapanese, normalizeLabel, vocabulary } from './vocabulary.js';

const roleEntries = Object.entries(vocabulary.roles);
const termRoles = new Map(
  roleEntries.flatMap(([role, { terms }]) => terms.map(term => [normalizeLabel(term), role])),
);
// The order of the roles in the vocabulary is the precedence of their keywords.
const keywordRules = roleEntries
  .filter(([, { keywords }]) => keywords)
  .map(([role, { keywords }]) => ({ role, matches: createKeywordMatcher(keywords) }));

/** Returns the role of `text` if it is exactly one of the vocabulary's terms. */
export function findTermRole(text) {
  return termRoles.get(normalizeLabel(text));
}

function findKeywordRole(text) {
  return keywordRules.find(rule => rule.matches(text))?.role;
}

function getAllowedEditCount(term) {
  if (isJapanese(term)) return term.length < 3 ? 0 : Math.floor((term.length + 2) / 4);
  return Math.min(2, Math.floor(term.length / 7));
}

/** Lists the roles of the terms that are nearest to `text`, within a few edits. */
function listSimilarRoles(text) {
  const label = normalizeLabel(text);
  const matches = [...termRoles]
    .filter(([term]) => Math.abs(term.length - label.length) <= 2)
    .map(([term, role]) => ({ term, role, editCount: distance(label, term) }))
    .filter(({ term, editCount }) => editCount <= getAllowedEditCount(term));
  const fewestEdits = Math.min(...matches.map(match => match.editCount));
  const nearest = matches.filter(match => match.editCount === fewestEdits);
  return [...new Set(nearest.map(match => match.role))];
}

/**
 * Returns the vocabulary role of a phrase; otherwise 'unknown' for a clearly read label that the
 * vocabulary lacks, or 'unreadable' for one that could be a misreading.
 */
export function classifyLabel(phrase) {
  const { text } = phrase;
  const termRole = findTermRole(text);
  if (termRole) return termRole;

  const bareText = text.replace(/\(.*/, '').replace(/[\d\s]+$/, '');
  const literalRole = findKeywordRole(text) ?? findTermRole(bareText);
  if (['cumulative', 'incentive'].includes(literalRole)) return literalRole;

  const similarRoles = listSimilarRoles(bareText);
  const similarRole = similarRoles.length > 1 ? 'unreadable' : similarRoles[0];
  if (!hasReliableLetters(phrase) || text.length === 1)
    return similarRole ?? literalRole ?? 'unreadable';
  if (!isJapanese(text)) return literalRole ?? similarRole ?? 'unknown';

  // One kanji makes another word, so a clear reading is not corrected. It is not trusted either
  // where a misreading would count an incentive as an allowance.
  const role = literalRole ?? 'unknown';
  return ['allowance', 'unknown'].includes(role) && similarRoles.includes('incentive')
    ? 'unreadable'
    : role;
}

/** Whether a phrase was read so well that a second reading would not change its `role`. */
export function isRoleCertain(phrase) {
  if (UNCLASSIFIED_ROLES.includes(phrase.role)) return false;
  const { length } = normalizeLabel(phrase.text);
  // A long match cannot be an accident, and a short label that is no term may have lost a kanji.
  if (findTermRole(phrase.text) || !isJapanese(phrase.text))
    return length > 4 || hasReliableLetters(phrase);
  const hasSpecificKeyword = findKeywordRole(phrase.text.replace('手当', '')) === phrase.role;
  return hasSpecificKeyword || (length > 3 && hasReliableLetters(phrase));
}

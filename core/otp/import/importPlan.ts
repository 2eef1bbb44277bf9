import type {AccountDraft} from '../../schemas/authAccount';
import {getNameKey} from '../accountName';
import {skipEntry, type ParsedEntry, type SkippedEntry} from '../entry';

export interface PlannedAddition {
  draft: AccountDraft;
  /** Another account has this name but other codes. Both are kept: either may be the live one. */
  hasDuplicateName: boolean;
}

export interface ImportPlan {
  additions: PlannedAddition[];
  skipped: SkippedEntry[];
}

/** Returns a string that is equal for two accounts that generate the same codes. */
export function getGeneratorKey({secret_enc, algorithm, digits, period}: AccountDraft): string {
  return [secret_enc, algorithm, digits, period].join(':');
}

/** Decides which of `entries` to add. It never replaces or removes a saved account. */
export function planImport(savedAccounts: AccountDraft[], entries: ParsedEntry[]): ImportPlan {
  const generatorKeys = new Set(savedAccounts.map(getGeneratorKey));
  const nameKeys = new Set(savedAccounts.map(getNameKey));
  const plan: ImportPlan = {additions: [], skipped: []};

  for (const entry of entries) {
    if (entry.status === 'skipped') {
      plan.skipped.push(entry);
    } else if (generatorKeys.has(getGeneratorKey(entry.draft))) {
      plan.skipped.push(skipEntry(entry.draft, {kind: 'duplicate'}));
    } else {
      const nameKey = getNameKey(entry.draft);
      plan.additions.push({draft: entry.draft, hasDuplicateName: nameKeys.has(nameKey)});
      generatorKeys.add(getGeneratorKey(entry.draft));
      nameKeys.add(nameKey);
    }
  }
  return plan;
}

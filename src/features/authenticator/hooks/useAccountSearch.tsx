import {searchAccounts, sortAccounts} from '@porchlight/core/otp/accountName';
import type {AuthAccount} from '@porchlight/core/schemas/authAccount';
import {useMemo, useState, type ReactNode} from 'react';
import {StateView} from '../../../shared/components/StateView';
import {TextField} from '../../../shared/components/TextField';

/** This many accounts fit on a screen, so they need no search. */
export const ACCOUNTS_PER_SCREEN = 3;

interface AccountSearch {
  matches: AuthAccount[];
  searchField: ReactNode;
  noMatchesView: ReactNode;
}

export function useAccountSearch(accounts: AuthAccount[]): AccountSearch {
  const [query, setQuery] = useState('');
  const sortedAccounts = useMemo(() => sortAccounts(accounts), [accounts]);
  const matches = useMemo(() => searchAccounts(sortedAccounts, query), [sortedAccounts, query]);

  return {
    matches,
    searchField: (accounts.length > ACCOUNTS_PER_SCREEN || query !== '') && (
      <TextField
        label="Search accounts"
        isLabelInside
        value={query}
        onChangeText={setQuery}
        inputMode="search"
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
      />
    ),
    noMatchesView: query !== '' && (
      <StateView
        isCompact
        icon="magnify"
        title="No account found"
        message="Check the spelling, or try part of the name."
        action={{label: 'Show all accounts', variant: 'tonal', onPress: () => setQuery('')}}
      />
    ),
  };
}

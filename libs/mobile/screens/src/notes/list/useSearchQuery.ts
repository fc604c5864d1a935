import { splitSearchTerms } from '@daykeep/domain/text';
import { useDeferredValue, useMemo, useState } from 'react';

interface SearchQuery {
  /** The field's value. */
  input: string;
  setInput(input: string): void;
  /** Lags behind `input` while results render, so that typing never waits for them. */
  terms: string[];
}

export function useSearchQuery(): SearchQuery {
  const [input, setInput] = useState('');
  const query = useDeferredValue(input).trim();
  const terms = useMemo(() => splitSearchTerms(query), [query]);
  return { input, setInput, terms };
}

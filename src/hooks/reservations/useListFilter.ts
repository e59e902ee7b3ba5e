import { useLocalSearchParams, useNavigation } from 'expo-router';
import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';

import { readListFilter, type ListFilter } from '@domain/listFilter';

const TYPING_PAUSE_MS = 300;

/** The list's filter lives in the URL. What is typed joins it, and so reaches the server, once typing pauses. */
export function useListFilter() {
  const { setParams } = useNavigation<{ setParams: (filter: Partial<ListFilter>) => void }>();
  const { status, date, q } = readListFilter(useLocalSearchParams());
  const [draft, setDraft] = useState<string | null>(null);
  const [commit] = useState(() =>
    debounce((text: string) => setParams({ q: text || undefined }), TYPING_PAUSE_MS),
  );

  if (draft === q) setDraft(null);
  useEffect(() => () => commit.cancel(), [commit]);

  return {
    status,
    date,
    q,
    typed: draft ?? q,
    change: setParams,
    type: (text: string) => {
      setDraft(text);
      commit(text);
    },
    clear: () => {
      commit.cancel();
      setDraft(null);
      setParams({ status: undefined, date: undefined, q: undefined });
    },
  };
}

export type ListFilterControl = ReturnType<typeof useListFilter>;

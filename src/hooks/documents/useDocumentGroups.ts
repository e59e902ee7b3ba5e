import { useState } from 'react';

import { useShopView } from '@/hooks/useShop';
import { documentYears, groupByPeriod } from '@domain/documents';

/** The documents of one year, which is at first the latest that has any. */
export function useDocumentGroups() {
  const [chosenYear, chooseYear] = useState<string>();
  const byId = useShopView((view) => view.documents);
  const documents = [...byId.values()];
  const years = documentYears(documents);
  const year = years.find((candidate) => candidate === chosenYear) ?? years[0];
  return { years, year, chooseYear, groups: year ? groupByPeriod(documents, year) : [] };
}

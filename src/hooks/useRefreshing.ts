import { useState } from 'react';

/** Tracks a pull-to-refresh. A failure only ends the spinner: the screen's own state tells of it. */
export function useRefreshing(onRefresh: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  const finish = () => setRefreshing(false);
  const refresh = () => {
    setRefreshing(true);
    onRefresh().then(finish, finish);
  };
  return { refreshing, refresh };
}

import {SECOND_MS} from '@porchlight/core/time';
import {useEffect, useState} from 'react';
import {requestDevServer} from './devServer';

const POLL_INTERVAL_MS = 1.5 * SECOND_MS;

/** Returns the latest list at `path` of the development server, or null while the request fails. */
export function usePolledList<Item>(path: string): Item[] | null {
  const [items, setItems] = useState<Item[] | null>([]);
  useEffect(() => {
    const timer = setInterval(() => {
      requestDevServer<Item[]>(path).then(setItems, () => setItems(null));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [path]);
  return items;
}

import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array';
import { useEffect, useState } from 'react';
import { callServer } from '@/stores/call-server';
import { useLiveRead } from './use-live-read';

const PAGE = 25;
const TYPING_PAUSE_MS = 250;

/** Other rescues, a page at a time. Each page asks for one extra, to learn whether more follow. */
export function useDirectory(typed: string, state: string) {
  const [q, setQ] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setQ(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return useInfiniteQuery({
    ...useLiveRead('directory', q, state),
    queryFn: ({ pageParam: offset }) =>
      callServer('searchRescues', { query: { q, state, offset, limit: PAGE + 1 } }),
    initialPageParam: 0,
    getNextPageParam: (last, _, offset) => (last.length > PAGE ? offset + PAGE : null),
    select: ({ pages }) =>
      uniqBy(
        pages.flatMap((page) => page.slice(0, PAGE)),
        ({ id }) => id,
      ),
    placeholderData: keepPreviousData,
  });
}

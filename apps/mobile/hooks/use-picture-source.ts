import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { PicturePlace } from '@/lib/pictures/picture-source';
import { pictureQuery } from '@/stores/picture-query';
import { useRescue } from './use-rescue';

const FIRST_RETRY_MS = 500;

/** A picture that did not load is tried again, ever more slowly, while the server is in reach. */
export function usePictureSource(place: PicturePlace) {
  const { data: source, isError, refetch } = useQuery(pictureQuery(place));
  const [{ attempt, broken }, setView] = useState({ attempt: 0, broken: false });
  const worthRetrying = useRescue(({ reach }) => (isError || broken) && reach === 'online');

  useEffect(() => {
    if (!worthRetrying) return;
    function retry() {
      setView({ attempt: attempt + 1, broken: false });
      if (isError) void refetch();
    }
    const timer = setTimeout(retry, FIRST_RETRY_MS * 2 ** attempt);
    return () => clearTimeout(timer);
  }, [worthRetrying, attempt, isError, refetch]);

  return { source, attempt, onError: () => setView({ attempt, broken: true }) };
}

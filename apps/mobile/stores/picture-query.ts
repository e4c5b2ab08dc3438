import { queryOptions } from '@tanstack/react-query';
import { viewableUri } from '@/lib/pictures/kept-pictures';
import { fetchPicture, SOURCE_LIFETIME_MS } from '@/lib/pictures/picture-cache';
import {
  PICTURE_QUERY,
  type PicturePlace,
  type PictureSource,
} from '@/lib/pictures/picture-source';
import { useSession } from './session';

async function sourceAt(place: PicturePlace): Promise<PictureSource> {
  if ('localUri' in place) return { uri: await viewableUri(place.localUri) };
  const { serverUrl, token } = useSession.getState();
  const headers = { Authorization: `Bearer ${token}` };
  return fetchPicture({ uri: `${serverUrl}${place.path}`, headers }, place.cached);
}

/** A picture as whoever is signed in may see it. Its content never changes. */
export const pictureQuery = (place: PicturePlace) =>
  queryOptions({
    queryKey: [PICTURE_QUERY, place],
    queryFn: () => sourceAt(place),
    staleTime: 'static',
    gcTime: 'path' in place && !place.cached ? 0 : SOURCE_LIFETIME_MS,
  });

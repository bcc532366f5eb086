import pLimit from 'p-limit';
import { createContext, useCallback, useContext } from 'react';
import { v4 as uuid } from 'uuid';
import { mediaKey } from '../../functions/contract/media.js';
import { serverMedia } from '../../sync/serverMedia';
import { AppError } from '../../utils/AppError';
import { getSession } from '../session';
import { useSubscription } from '../useLoad';

export const MediaContext = createContext(null);

// On a thin link, thirty pictures that are fetched together all arrive last.
const inTurn = pLimit(2);

/** `{ url, release }` from the first parent under which the device has the file, or the server. */
async function locate(store, parents, { id, mime, localOnly }) {
  const keys = parents.map((parent) => mediaKey(parent, id));
  for (const key of keys) {
    const url = await store.getUrl(key, mime);
    if (url) return { url, release: () => store.releaseUrl(url) };
  }
  if (localOnly) return { url: null };
  const { user, org_id } = getSession();
  const server = serverMedia(user.id, org_id);
  try {
    const url = await inTurn(() => server.getUrl(keys[0], mime));
    return { url, release: () => server.releaseUrl(url) };
  } catch (cause) {
    throw cause.code === 'offline' ? new AppError('file_not_here', {}, { cause }) : cause;
  }
}

/** Where the views of one interview or response find and put their files. */
export const mediaScope = ({ store, submissionId, surveyId, baselineId }) => ({
  locateAnswer: (media) =>
    locate(store, baselineId ? [submissionId, baselineId] : [submissionId], media),
  locateChoiceImage: (media) => locate(store, [surveyId], media),
  put: (file) => store.put(mediaKey(submissionId, uuid()), file),
  remove: ({ id }) => store.remove(mediaKey(submissionId, id)),
});

function useLocated(find, { id, mime, localOnly }) {
  return useSubscription(
    useCallback(
      (onData, onError) => {
        const found = find({ id, mime, localOnly }).then((file) => {
          onData(file.url);
          return file;
        }, onError);
        return () => found.then((file) => file?.release?.());
      },
      [find, id, mime, localOnly],
    ),
  );
}

/**
 * The address of an answer's file while the view lasts, as `{ data, error, loading, retry }`.
 * With `localOnly` it is null for a file that the device lacks.
 */
export const useMediaUrl = (media, options) =>
  useLocated(useContext(MediaContext).locateAnswer, { ...media, ...options });

/** The same for a choice's picture. Image views tell its real type from its bytes. */
export const useChoiceImageUrl = (imageKey) =>
  useLocated(useContext(MediaContext).locateChoiceImage, { id: imageKey, mime: 'image/jpeg' });

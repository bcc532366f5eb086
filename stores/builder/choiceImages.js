import { v4 as uuid } from 'uuid';
import { openUri } from '../../device/files';
import { hashFile } from '../../device/hashFile';
import { shrinkPhoto } from '../../device/photos';
import { pickFiles } from '../../device/pickFiles';
import { tempFiles } from '../../device/tempFiles';
import { mediaKey } from '../../functions/contract/media.js';
import { serverMedia } from '../../sync/serverMedia';
import { AppError } from '../../utils/AppError';
import { getSession } from '../session';
import { withoutImage } from './formWide';

// A choice fills half a phone's width, and every device downloads every image.
const SIDE_PIXELS = 640;

async function upload(survey_id, id, picked) {
  const { user, org_id } = getSession();
  const { uri, mime } = await shrinkPhoto(picked.uri, SIDE_PIXELS).catch((cause) => {
    throw new AppError('not_an_image', { name: picked.name }, { cause });
  });
  try {
    const file = await openUri(uri);
    await serverMedia(user.id, org_id).put(
      mediaKey(survey_id, id),
      { ...file, mime, sha256: await hashFile(file) },
      { survey_id, kind: 'choice_image' },
    );
  } finally {
    tempFiles.remove(uri);
  }
}

/**
 * Lets the user pick a choice's image. `attach(id)` comes first, because the choice may move while
 * the file goes up. Publish waits for the editor's `uploads`.
 */
export async function addChoiceImage({ store, uploads, change }, attach) {
  const [picked] = await pickFiles({ type: 'image/*' });
  if (!picked) return;
  const id = uuid();
  const uploading = upload(store.getState().survey.id, id, picked);
  attach(id);
  uploads.add(uploading);
  try {
    await uploading;
  } catch (error) {
    change((definition) => withoutImage(definition, id));
    throw error;
  } finally {
    uploads.delete(uploading);
  }
}

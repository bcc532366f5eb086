import { config } from '../device/config';
import { deviceDocId } from '../functions/contract/ids.js';
import { idToken } from './auth';
import { callServer } from './callServer';
import { readDoc, readDocs, watchDoc, watchDocs } from './database';
import { serverMedia } from './serverMedia';
import { writeDeviceReport } from './writeDeviceReport';

/** The server as sync sees it, for the owner of a workspace. */
export const fieldServer = ({ userId, orgId, installId }) => ({
  readDoc,
  readDocs,
  watchDoc,
  watchDocs,
  media: serverMedia(userId, orgId),

  submit: (records, { timeout }) =>
    callServer('submissions.submit', { org_id: orgId, records }, { userId, timeout }),

  renewToken: () => idToken(userId, { refresh: true }),

  async report(figures) {
    const report = { ...figures, platform: config.platform, app_version: config.version };
    await writeDeviceReport(deviceDocId(orgId, userId, installId), report);
  },
});

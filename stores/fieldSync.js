import { AppState } from 'react-native';
import { clock } from '../device/clock';
import { DOWNLOAD_STEPS } from '../sync/downloadSteps';
import { fieldServer } from '../sync/fieldServer';
import { startSync } from '../sync/startSync';
import { useConnection } from './connection';
import { reportError, toast } from './feedback';
import { NO_SYNC, useField } from './field';
import { followSession } from './followSession';
import { memberOf } from './session';
import { getTranslator } from './settings';

function announce({ title, version }, previousVersion) {
  // At the first sync every form is new, and Home is there to show them.
  if (!useField.getState().lastSync) return;
  const { t } = getTranslator();
  toast(
    previousVersion ? t('field.newVersion', { title, version }) : t('field.newForm', { title }),
  );
}

function standingOf({ session, needsPassword }, { userId, orgId }) {
  const member = memberOf(session);
  const isOwner = session?.user.id === userId && member?.org_id === orgId;
  return isOwner ? `${member.role} ${member.status} ${needsPassword}` : null;
}

/** Syncs a workspace, afresh whenever its owner's standing changes. Returns how to stop. */
export const keepSynced = (workspace) =>
  followSession(
    (state) => standingOf(state, workspace),
    ({ session }) => {
      const sync = startSync({
        workspace,
        clock,
        server: fieldServer(workspace),
        member: memberOf(session),
        steps: DOWNLOAD_STEPS,
        onState: useField.setState,
        onSwitch: announce,
        onError: reportError,
      });
      useField.setState({ sync });
      const stopConnection = useConnection.subscribe(({ online }) => online && sync.request());
      const foreground = AppState.addEventListener(
        'change',
        (state) => state === 'active' && sync.request(),
      );
      return () => {
        foreground.remove();
        stopConnection();
        sync.stop();
        if (useField.getState().sync === sync) useField.setState(NO_SYNC);
      };
    },
  );

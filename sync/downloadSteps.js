import { clock } from '../device/clock';
import { mapbox } from '../map/mapbox';
import { packDownloads } from '../map/packs/downloads';
import { entitiesStep } from './entitiesStep';

/**
 * What a survey needs on the device besides its form. Home names a step by `field.parts.<name>`.
 * Each runs apart from the others and from the outbox, so a slow one holds nothing up.
 *
 *     name
 *     appliesTo(form)
 *     isReady({ workspace, form })    whether it is all here; it must not use the network
 *     download({ workspace, server, form, shouldPause, onProgress })
 *                                     on every sync; `shouldPause()` is true while records go up
 *     drop({ workspace, form })       when the form is withdrawn or the step no longer applies
 *     finish({ workspace, server, forms, shouldPause })    optional, at the end of each pass
 *     bytesUsed(workspace)
 *
 * Home loads this file, so a step imports anything large on demand.
 */
export const DOWNLOAD_STEPS = [entitiesStep, packDownloads({ mapbox, clock })];

import { useCallback, useMemo } from 'react';
import { liveMapboxBasemap, packBasemap, serverFileBasemap } from '../../map/basemaps';
import { mapbox } from '../../map/mapbox';
import { serverMedia } from '../../sync/serverMedia';
import { useOnline } from '../connection';
import { useUser } from '../session';
import { useLoad } from '../useLoad';
import { usePacks } from './packs';

function useDeviceBasemaps() {
  const { data, error } = usePacks();
  const basemaps = useMemo(
    () =>
      error
        ? []
        : data?.list.filter(({ tileset }) => tileset).map((pack) => packBasemap(data.packs, pack)),
    [data, error],
  );
  return { basemaps, error };
}

function useSurveyBasemaps(survey) {
  const userId = useUser()?.id;
  return useMemo(() => {
    const file = survey?.region?.file;
    return file ? [serverFileBasemap(serverMedia(userId, survey.org_id), survey.id, file)] : [];
  }, [userId, survey]);
}

/**
 * What goes under the points: the device's packs or, on the dashboard, the `survey`'s file from the
 * server. With `liveStyle` and a token, Mapbox fills in the rest while there is a connection.
 * `basemaps` is undefined until they are known.
 */
export function useBasemaps({ survey, liveStyle }) {
  const device = useDeviceBasemaps();
  const ofSurvey = useSurveyBasemaps(survey);
  const style = useOnline() && mapbox ? liveStyle : undefined;
  const live = useLoad(useCallback(async () => style && liveMapboxBasemap(mapbox, style), [style]));
  const own = survey ? ofSurvey : device.basemaps;
  return {
    basemaps: useMemo(() => (own && live.data ? [live.data, ...own] : own), [own, live.data]),
    bounds: survey?.region?.area?.bounds ?? own?.at(-1)?.bounds,
    error: live.error ?? device.error,
  };
}

import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { assetText } from '../../device/assetText';
import pageAsset from '../../map/generated/page.html';
import { boundsAround } from '../../map/geo';
import MapFrame from '../../map/MapFrame';
import { useBasemaps } from '../../stores/map/useBasemaps';
import { useTranslator } from '../../stores/settings';
import { useLoad } from '../../stores/useLoad';
import { BAR_TEXT_SCALE, colors, shared, space, TOUCH_TARGET } from '../../theme';
import Direction from '../Direction';
import Notice from '../Notice';
import Text from '../Text';
import MapButtons from './MapButtons';
import { useMapSurvey } from './MapSurveyScope';
import { useMapBridge } from './useMapBridge';

const loadPage = () => assetText(pageAsset);

/**
 * The one map. It draws `points` (`{ lat, lon, kind }`, clustered), a `pin`, the user's `position`,
 * a `shape` (`{ points, isLine, editable, invalid }`) and an `area`'s bounds. The camera goes to the
 * bounds `fit` once for each `fitKey`, to each new `centre`, and with the position while `following`.
 * While `asleep` it frees the page's memory. Where no map can be drawn, `fallback` takes its place.
 * Listeners: `onTap(place)`, `onPick(points)`, `onCornerMove(index, place)` and `onMove(bounds)`.
 */
export default function MapView({
  points,
  pin = null,
  position = null,
  shape = null,
  area = null,
  fit,
  fitKey = String(fit),
  centre,
  following,
  onFollow,
  liveStyle,
  interactive = true,
  loading,
  asleep,
  fallback,
  style = shared.fill,
  ...listeners
}) {
  const { t, describeError } = useTranslator();
  const survey = useMapSurvey();
  const under = useBasemaps({ survey, liveStyle: liveStyle ?? (survey && 'streets') });
  const html = useLoad(loadPage);
  const follow = following ? position : null;
  const { bridge, page, failure, tileError, busy } = useMapBridge({
    interactive,
    things: { basemaps: under.basemaps, points, pin, position, shape, area, follow },
    fit,
    fitKey,
    centre,
    suggestion: !loading && (area ?? under.bounds ?? (position && boundsAround([position]))),
    listeners: { ...listeners, onDrag: () => onFollow?.(false) },
  });

  if (failure || html.error) {
    return (
      <View style={fallback && style}>
        <Notice text={html.error ? describeError(html.error) : t('map.cannotDraw')} />
        {fallback}
      </View>
    );
  }

  const isBusy = Boolean(busy || loading);
  const error = under.error ?? tileError;
  const credits = [...new Set(under.basemaps?.map(({ credit }) => credit))].join(' ').trim();
  // The page keeps its scale and logo on the left, so what lies over it does not flip either.
  return (
    <Direction
      direction="ltr"
      role="group"
      aria-label={t('map.title')}
      aria-busy={isBusy}
      style={[styles.map, style]}
    >
      <View style={[shared.fill, !interactive && styles.untouchable]}>
        {html.data && !asleep && (
          <MapFrame key={page} html={html.data} label={t('map.title')} bridge={bridge} />
        )}
      </View>
      {isBusy && <ActivityIndicator aria-hidden color={colors.muted} style={styles.spinner} />}
      {error && <Notice tone="warning" text={describeError(error)} style={styles.problem} />}
      {credits ? (
        <Text
          variant="credit"
          color="muted"
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={styles.credits}
        >
          {credits}
        </Text>
      ) : null}
      <MapButtons following={following} onFollow={onFollow} onZoom={bridge.zoom} />
    </Direction>
  );
}

const overMap = { position: 'absolute', pointerEvents: 'none' };

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: colors.pressed },
  untouchable: { pointerEvents: 'none' },
  spinner: { ...overMap, inset: 0 },
  problem: { ...overMap, top: space.sm, start: space.sm, end: TOUCH_TARGET + space.lg },
  credits: {
    ...overMap,
    end: 0,
    bottom: 0,
    maxWidth: '60%',
    paddingHorizontal: space.xs,
    backgroundColor: colors.card,
  },
});

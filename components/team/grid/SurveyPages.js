import { useState } from 'react';
import { I18nManager, StyleSheet, View } from 'react-native';
import { useTranslator } from '../../../stores/settings';
import { shared, TOUCH_TARGET } from '../../../theme';
import IconButton from '../../IconButton';
import Text from '../../Text';

const NAME_WIDTH = 260;
const SURVEY_WIDTH = 128;
const BORDERS = 2;

/** Shows as many surveys at a time as fit beside the names, which so stay in view. */
export default function SurveyPages({ surveys, summary, children }) {
  const { t } = useTranslator();
  const [width, setWidth] = useState(0);
  const [wantedStart, setStart] = useState(0);
  const size = Math.max(1, Math.floor((width - NAME_WIDTH) / SURVEY_WIDTH));
  const start = surveys.length > size && wantedStart < surveys.length ? wantedStart : 0;
  const end = Math.min(start + size, surveys.length);
  const [back, forward] = I18nManager.isRTL ? ['forward', 'back'] : ['back', 'forward'];

  return (
    <View
      style={shared.fill}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width - BORDERS)}
    >
      <View style={[shared.row, styles.bar]}>
        {summary}
        {surveys.length > size && (
          <>
            <IconButton
              icon={`chevron-${back}`}
              label={t('team.grid.earlier')}
              disabled={start === 0}
              onPress={() => setStart(Math.max(0, start - size))}
            />
            <Text variant="small">
              {t('team.grid.page', { first: start + 1, last: end, total: surveys.length })}
            </Text>
            <IconButton
              icon={`chevron-${forward}`}
              label={t('team.grid.later')}
              disabled={end === surveys.length}
              onPress={() => setStart(end)}
            />
          </>
        )}
      </View>
      {width > 0 &&
        children({
          inView: surveys.slice(start, end),
          nameWidth: Math.min(NAME_WIDTH, width - SURVEY_WIDTH),
          surveyWidth: SURVEY_WIDTH,
        })}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { minHeight: TOUCH_TARGET } });

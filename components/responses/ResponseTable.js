import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useForms } from '../../stores/responses/useForms';
import { useShownResponses } from '../../stores/responses/useResponses';
import { useSettings } from '../../stores/settings';
import { useMemberNames } from '../../stores/useMemberNames';
import { shared, space, TOUCH_TARGET } from '../../theme';
import Button from '../Button';
import DataTable from '../DataTable';
import ErrorNotice from '../ErrorNotice';
import Loading from '../Loading';
import { responseColumns } from './responseColumns';
import { useReading } from './useReading';

export default function ResponseTable({ survey, selection, latest }) {
  const { translator, form_lang, ui_lang } = useSettings();
  const { t } = translator;
  const { nameOf } = useMemberNames();
  const { isReading, frameProps, listProps, goToTop } = useReading();
  const { rows, hasMore, waiting, older } = useShownResponses(selection, latest, isReading);
  const headingVersion = selection.version ?? survey.current_version;
  const versions = [headingVersion, ...rows.map(({ version }) => version)];
  const { forms, error, retry } = useForms(survey.id, versions);

  const columns = useMemo(
    () =>
      responseColumns({
        nameOf,
        forms,
        headingForm: forms.get(headingVersion),
        languageWishes: [form_lang, ui_lang],
        translator,
      }),
    [nameOf, forms, headingVersion, form_lang, ui_lang, translator],
  );

  return (
    <>
      <View style={shared.fill} {...frameProps}>
        <DataTable
          label={t('surveyTabs.responses')}
          columns={columns}
          rows={rows}
          rowKey={({ id }) => id}
          onEndReached={older.run}
          onEndReachedThreshold={1}
          ListFooterComponent={hasMore && !older.error ? Loading : null}
          {...listProps}
        />
        {waiting > 0 && (
          <Button
            icon="arrow-up"
            title={t('responses.waiting', { count: waiting })}
            onPress={goToTop}
            style={styles.waiting}
          />
        )}
      </View>
      <ErrorNotice error={older.error ?? error} onRetry={older.error ? older.run : retry} />
    </>
  );
}

const styles = StyleSheet.create({
  waiting: { position: 'absolute', top: TOUCH_TARGET + space.sm, alignSelf: 'center' },
});

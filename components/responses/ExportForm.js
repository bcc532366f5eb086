import { View } from 'react-native';
import { useExport } from '../../stores/responses/useExport';
import { useTranslator } from '../../stores/settings';
import { shared } from '../../theme';
import Button from '../Button';
import Checkbox from '../Checkbox';
import Select from '../Select';
import DateRangeField from './DateRangeField';
import ExportStatus from './ExportStatus';
import { versionOptions } from './versionOptions';

export default function ExportForm({ survey }) {
  const { t } = useTranslator();
  const exporting = useExport(survey);
  const { choices, choose, dates, changeDates, busy, run } = exporting;
  const isCsv = choices.format === 'csv';

  return (
    <>
      <Select
        label={t('export.format')}
        hint={t(isCsv ? 'export.csvHint' : 'export.xlsxHint')}
        value={choices.format}
        options={[
          { value: 'xlsx', label: 'Excel (XLSX)' },
          { value: 'csv', label: 'CSV' },
        ]}
        onChange={(format) => choose({ format })}
      />
      <View style={shared.row}>
        <Select
          label={t('export.fromVersion')}
          value={choices.from_version}
          options={versionOptions(1, choices.to_version)}
          onChange={(from_version) => choose({ from_version })}
          style={shared.fill}
        />
        <Select
          label={t('export.toVersion')}
          value={choices.to_version}
          options={versionOptions(choices.from_version, survey.current_version)}
          onChange={(to_version) => choose({ to_version })}
          style={shared.fill}
        />
      </View>
      <DateRangeField range={dates} hint={t('export.datesHint')} onChange={changeDates} />
      {isCsv && (
        <Checkbox
          label={t('export.withCodebook')}
          checked={choices.with_codebook}
          onChange={(with_codebook) => choose({ with_codebook })}
        />
      )}
      <ExportStatus exporting={exporting} />
      <Button icon="download-outline" title={t('export.download')} busy={busy} onPress={run} />
    </>
  );
}

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../stores/settings';
import { useMemberNames } from '../../stores/useMemberNames';
import { shared } from '../../theme';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import Select from '../Select';
import { useIsWide } from '../useIsWide';
import DateRangeField from './DateRangeField';
import { versionOptions } from './versionOptions';

/** The controls of `useResponseFilters`. On a narrow screen they fold away behind a button. */
export default function ResponseFilters({ survey, filtering }) {
  const { filters, isFiltered, change, clear } = filtering;
  const { t } = useTranslator();
  const { members, error, retry } = useMemberNames();
  const isWide = useIsWide();
  const [isOpen, setIsOpen] = useState(false);
  const all = { value: undefined, label: t('common.all') };

  return (
    <View style={[shared.wrap, styles.filters]}>
      {(isWide || isOpen) && (
        <>
          <DateRangeField range={filters} onChange={change} style={styles.dates} />
          <Select
            label={t('responses.enumerator')}
            value={filters.enumerator}
            options={[all, ...members.map(({ id, name }) => ({ value: id, label: name }))]}
            onChange={(enumerator) => change({ enumerator })}
            style={styles.enumerator}
          />
          <Select
            label={t('responses.version')}
            value={filters.version}
            options={[all, ...versionOptions(1, survey.current_version)]}
            onChange={(version) => change({ version })}
            style={styles.version}
          />
        </>
      )}
      {!isWide && (
        <Button
          variant="secondary"
          icon={isOpen ? 'chevron-up' : 'filter'}
          title={t('responses.filters')}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
        />
      )}
      {isFiltered && <Button variant="link" title={t('responses.clearFilters')} onPress={clear} />}
      <ErrorNotice error={error} onRetry={retry} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { alignItems: 'flex-end' },
  dates: { flexGrow: 1, flexBasis: 270, maxWidth: 320 },
  enumerator: { flexGrow: 1, flexBasis: 150, maxWidth: 280 },
  version: { width: 120 },
  error: { width: '100%' },
});

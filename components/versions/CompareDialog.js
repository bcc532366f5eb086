import { useState } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../stores/settings';
import { useComparison } from '../../stores/versions';
import { shared } from '../../theme';
import Dialog from '../Dialog';
import Loaded from '../Loaded';
import Select from '../Select';
import ChangeList from './ChangeList';

/** Compares any two versions, starting with `version` and the one before it. */
export default function CompareDialog({ survey, version, onClose }) {
  const { t } = useTranslator();
  const [from, setFrom] = useState(version - 1);
  const [to, setTo] = useState(version);
  const versions = Array.from({ length: survey.current_version }, (_, index) => ({
    value: index + 1,
    label: t('surveys.version', { version: index + 1 }),
  }));
  return (
    <Dialog title={t('versions.compareTitle')} width={640} onClose={onClose}>
      <View style={shared.row}>
        <Select
          label={t('versions.from')}
          value={from}
          options={[{ value: 0, label: t('versions.emptyForm') }, ...versions]}
          onChange={setFrom}
          style={shared.fill}
        />
        <Select
          label={t('versions.to')}
          value={to}
          options={versions}
          onChange={setTo}
          style={shared.fill}
        />
      </View>
      <Loaded state={useComparison(survey.id, from, to)}>
        {(comparison) => <ChangeList comparison={comparison} />}
      </Loaded>
    </Dialog>
  );
}

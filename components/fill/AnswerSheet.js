import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { chooseLanguage } from '../../utils/languages';
import InBatches from '../answers/InBatches';
import AnswerRow from './AnswerRow';
import FormLanguage from './FormLanguage';
import { sheetRows } from './sheetRows';

/** All of a finalized interview's answers, read-only. It needs a MediaScope above it. */
export default function AnswerSheet({ definition, answers, language: wished }) {
  const language = chooseLanguage(definition.languages, [wished]);
  const rows = useMemo(
    () => sheetRows(definition, answers, language),
    [definition, answers, language],
  );
  const renderRow = ({ trail, ...row }, index) => (
    <AnswerRow
      key={index}
      {...row}
      heading={trail !== (rows[index - 1]?.trail ?? '') ? trail : null}
      definition={definition}
      language={language}
    />
  );
  return (
    <FormLanguage language={language} style={styles.sheet}>
      <InBatches items={rows} size={200} renderItem={renderRow} />
    </FormLanguage>
  );
}

const styles = StyleSheet.create({ sheet: { gap: space.sm } });

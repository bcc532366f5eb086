import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { listQuestions } from '../../functions/engine/index.js';
import { labelOf } from '../../questions/choices';
import { useTranslator } from '../../stores/settings';
import { shared } from '../../theme';
import { describeFinding } from '../../utils/xlsform/findings';
import Badge from '../Badge';
import Notice from '../Notice';
import Text from '../Text';
import { useIsWide } from '../useIsWide';
import PagedCard from './PagedCard';

export default function ImportReport({ result: { definition, errors, warnings } }) {
  const { t, language, formatNumber } = useTranslator();
  const wide = useIsWide();
  const questions = useMemo(() => listQuestions(definition), [definition]);
  const countOf = (list) => ({ total: formatNumber(list.length) });

  const renderQuestion = ({ question: { key, type, label } }) => (
    <View style={shared.row}>
      <View style={shared.fill}>
        {label && (
          <Text numberOfLines={2}>
            {labelOf({ label, key }, { language, languages: definition.languages })}
          </Text>
        )}
        <Text variant="small" color="muted">
          {key}
        </Text>
      </View>
      <Badge text={t(`questionTypes.${type}.name`)} />
    </View>
  );

  const verdict = warnings.length
    ? t('import.cleanWithWarnings', countOf(warnings))
    : t('import.clean');
  const half = [shared.stack, wide && shared.fill];

  return (
    <>
      <Notice
        tone={errors.length ? 'danger' : 'success'}
        text={errors.length ? t('import.notClean', countOf(errors)) : verdict}
      />
      <View style={[shared.stack, wide && styles.sideBySide]}>
        <View style={half}>
          <PagedCard
            title={t('import.questions', countOf(questions))}
            items={questions}
            renderItem={renderQuestion}
          />
        </View>
        {errors.length + warnings.length > 0 && (
          <View style={half}>
            <PagedCard
              title={t('import.errorList', countOf(errors))}
              items={errors}
              renderItem={(error) => <Text color="danger">{describeFinding(error, t)}</Text>}
            />
            <PagedCard
              title={t('import.warningList', countOf(warnings))}
              items={warnings}
              renderItem={(warning) => <Text color="warning">{describeFinding(warning, t)}</Text>}
            />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row' } });

import { useMemo } from 'react';
import { View } from 'react-native';
import { listQuestions, translate } from '../../functions/engine/index.js';
import { useTranslator } from '../../stores/settings';
import { shared } from '../../theme';
import { describeFinding } from '../../utils/xlsform/findings';
import Badge from '../Badge';
import Notice from '../Notice';
import Text from '../Text';
import PagedCard from './PagedCard';

export default function ImportReport({ result: { definition, errors, warnings } }) {
  const { t, language, formatNumber } = useTranslator();
  const questions = useMemo(() => listQuestions(definition), [definition]);
  const countOf = (list) => ({ total: formatNumber(list.length) });

  const renderQuestion = ({ question: { key, type, label } }) => (
    <View style={shared.row}>
      <View style={shared.fill}>
        {label && <Text numberOfLines={2}>{translate(label, language, definition.languages)}</Text>}
        <Text variant="small" color="muted">
          {key}
        </Text>
      </View>
      <Badge text={t(`questionTypes.${type}.name`)} />
    </View>
  );

  return (
    <>
      <Notice
        tone={errors.length ? 'danger' : 'success'}
        text={errors.length ? t('import.notClean') : t('import.clean')}
      />
      <PagedCard
        title={t('import.questions', countOf(questions))}
        items={questions}
        renderItem={renderQuestion}
      />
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
    </>
  );
}

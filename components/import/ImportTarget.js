import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { v4 as uuid } from 'uuid';
import { surveysOf } from '../../functions/contract/queries/surveys.js';
import { LIMITS } from '../../functions/engine/limits.js';
import { saveAsDraft } from '../../stores/builder/saveAsDraft';
import { confirm } from '../../stores/feedback';
import { useMember } from '../../stores/session';
import { useTranslator } from '../../stores/settings';
import { useAction } from '../../stores/useAction';
import { useLiveDocs } from '../../stores/useLive';
import { shared } from '../../theme';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import Select from '../Select';
import TextField from '../TextField';

/** Confirms a clean import as a new survey, or as a new draft of an existing one. */
export default function ImportTarget({ result, surveyId, onSaved }) {
  const { t } = useTranslator();
  const { org_id } = useMember();
  const surveys = useLiveDocs(useMemo(() => surveysOf(org_id), [org_id]));
  const [newId] = useState(uuid);
  const [target, setTarget] = useState(surveyId ?? newId);
  const [title, setTitle] = useState(result.title);
  const isNew = target === newId;

  const { run, busy, error } = useAction(async () => {
    const question = {
      title: t('import.replaceTitle'),
      body: t('import.replaceBody'),
      action: t('import.replace'),
    };
    if (!isNew && !(await confirm(question))) return;
    await saveAsDraft({
      surveyId: target,
      title: isNew ? title : undefined,
      definition: result.definition,
    });
    onSaved(target);
  });

  const existing = (surveys.data ?? []).map((survey) => ({
    value: survey.id,
    label: t('import.draftOf', { title: survey.title }),
  }));
  return (
    <>
      <View style={shared.wrap}>
        <Select
          label={t('import.target')}
          value={target}
          options={[{ value: newId, label: t('import.newSurvey') }, ...existing]}
          onChange={setTarget}
          style={styles.field}
        />
        {isNew && (
          <TextField
            label={t('import.surveyTitle')}
            maxLength={LIMITS.nameLength}
            value={title}
            onChangeText={setTitle}
            style={styles.field}
          />
        )}
      </View>
      <ErrorNotice error={error ?? surveys.error} />
      <Button
        title={t('common.confirm')}
        disabled={isNew && !title.trim()}
        busy={busy}
        onPress={run}
      />
    </>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 130 } });

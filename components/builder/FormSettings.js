import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import * as formWide from '../../stores/builder/formWide';
import { useDefinition, useEditor, useEditorState } from '../../stores/builder/useEditor';
import { confirm } from '../../stores/feedback';
import { useTranslator } from '../../stores/settings';
import { shared } from '../../theme';
import { languageName } from '../../utils/languages';
import Badge from '../Badge';
import Button from '../Button';
import IconButton from '../IconButton';
import LanguagePicker from '../languages/LanguagePicker';
import Paged from '../surveys/Paged';
import Text from '../Text';
import ExpressionField from './ExpressionField';
import FlagField from './FlagField';
import Part from './Part';
import StartFromDialog from './StartFromDialog';

function Languages() {
  const { t } = useTranslator();
  const editor = useEditor();
  const languages = useDefinition('languages');
  const apply = (edit, code) => editor.change((definition) => edit(definition, code));

  async function remove(code) {
    const isAgreed = await confirm({
      title: t('builder.removeLanguageTitle', { name: languageName(code) }),
      body: t('builder.removeLanguageBody'),
      action: t('common.remove'),
      danger: true,
    });
    if (isAgreed) apply(formWide.withoutLanguage, code);
  }

  return (
    <Part title={t('builder.fields.languages')}>
      {languages.map((code, index) => (
        <View key={code} style={shared.row}>
          <Text style={shared.fill}>{languageName(code)}</Text>
          {index === 0 ? (
            <Badge text={t('builder.firstLanguage')} />
          ) : (
            <Button
              variant="link"
              title={t('builder.makeFirst')}
              onPress={() => apply(formWide.withFirstLanguage, code)}
            />
          )}
          <IconButton
            icon="close"
            label={t('builder.removeItem', { name: languageName(code) })}
            disabled={languages.length === 1}
            onPress={() => remove(code)}
          />
        </View>
      ))}
      <LanguagePicker
        label={t('builder.addLanguage')}
        onPick={(code) => apply(formWide.withLanguage, code)}
      />
    </Part>
  );
}

function SharedLists() {
  const { t } = useTranslator();
  const editor = useEditor();
  const uses = formWide.listUsers(useEditorState(({ draft }) => draft.definition));
  if (uses.size === 0) return null;
  return (
    <Part title={t('builder.fields.lists')} count={uses.size}>
      <Paged items={[...uses]}>
        {([name, { length: count }]) => (
          <View key={name} style={shared.row}>
            <Text style={shared.fill}>{name}</Text>
            <Text variant="small" color="muted">
              {t('builder.listUses', { count })}
            </Text>
            <IconButton
              icon="close"
              label={t('builder.removeItem', { name })}
              disabled={count > 0}
              onPress={() =>
                editor.change((definition) => formWide.withList(definition, name, null))
              }
            />
          </View>
        )}
      </Paged>
    </Part>
  );
}

export default function FormSettings() {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const surveyId = useEditorState(({ survey }) => survey.id);
  const [isStarting, setIsStarting] = useState(false);
  return (
    <>
      <Languages />
      <ExpressionField
        field="instance_name"
        example="${name}"
        hint={t('builder.instanceNameHint')}
      />
      <FlagField field="allow_choice_duplicates" />
      <SharedLists />
      <Part title={t('builder.replaceDraft')}>
        <View style={shared.wrap}>
          <Button
            variant="secondary"
            title={t('builder.startFrom')}
            onPress={() => setIsStarting(true)}
          />
          <Button
            variant="secondary"
            title={t('surveys.import')}
            onPress={() => navigation.replace('Import', { surveyId })}
          />
        </View>
      </Part>
      {isStarting && <StartFromDialog onClose={() => setIsStarting(false)} />}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useTranslator } from '../../stores/settings';
import { createSurvey } from '../../stores/surveys';
import TitleDialog from './TitleDialog';

export default function NewSurveyDialog({ onClose }) {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const [surveyId] = useState(uuid);

  async function create(title) {
    await createSurvey(surveyId, title);
    navigation.navigate('FormBuilder', { surveyId });
  }

  return (
    <TitleDialog
      heading={t('surveys.new')}
      action={t('surveys.create')}
      onSubmit={create}
      onClose={onClose}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { useTranslator } from '../../stores/settings';
import { createSurvey } from '../../stores/surveys';
import NameDialog from './NameDialog';

export default function NewSurveyDialog({ onClose }) {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const [surveyId] = useState(uuid);

  async function create(title) {
    await createSurvey(surveyId, title);
    navigation.navigate('FormBuilder', { surveyId });
  }

  return (
    <NameDialog
      heading={t('surveys.new')}
      label={t('surveys.title')}
      action={t('surveys.create')}
      onSubmit={create}
      onClose={onClose}
    />
  );
}

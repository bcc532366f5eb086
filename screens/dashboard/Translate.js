import { useState } from 'react';
import Card from '../../components/Card';
import LanguagePicker from '../../components/languages/LanguagePicker';
import TranslationCard from '../../components/languages/TranslationCard';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useSettings, useTranslator } from '../../stores/settings';

export default function Translate() {
  const { t } = useTranslator();
  const orgLanguages = useSettings((state) => state.orgLanguages);
  const [picked, setPicked] = useState([]);
  const codes = new Set([...picked, ...orgLanguages.map(({ code }) => code)]);
  return (
    <Screen>
      <Card>
        <Text>{t('translating.intro')}</Text>
        <LanguagePicker
          label={t('translating.language')}
          onPick={(code) => setPicked([code, ...picked])}
        />
      </Card>
      {[...codes].map((code) => (
        <TranslationCard key={code} code={code} />
      ))}
    </Screen>
  );
}

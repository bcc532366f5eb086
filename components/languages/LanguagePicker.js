import { useState } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../stores/settings';
import { createChoiceSearch } from '../../utils/choiceSearch';
import { allLanguages, findLanguage } from '../../utils/languageTable';
import OptionRow from '../surveys/OptionRow';
import TextField from '../TextField';

const MOST_SHOWN = 6;

let search;

function languagesMatching(query) {
  const languages = allLanguages();
  search ??= createChoiceSearch(languages.map(({ name, nativeName }) => `${name} ${nativeName}`));
  const found = [findLanguage(query), ...search(query, MOST_SHOWN).map((at) => languages[at])];
  return [...new Set(found)].filter(Boolean);
}

/** Finds a language by its own name, its English name or its code. */
export default function LanguagePicker({ label, onPick }) {
  const { t } = useTranslator();
  const [query, setQuery] = useState('');
  const matches = query.trim() ? languagesMatching(query.trim()) : null;

  function pick({ code }) {
    setQuery('');
    onPick(code);
  }

  return (
    <View>
      <TextField
        label={label}
        placeholder={t('builder.languageSearch')}
        hint={matches?.length === 0 && t('builder.noLanguage')}
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => matches?.length && pick(matches[0])}
      />
      {matches?.map((language) => (
        <OptionRow
          key={language.code}
          icon="add"
          name={language.nativeName || language.name}
          description={`${language.name} · ${language.code}`}
          onPress={() => pick(language)}
        />
      ))}
    </View>
  );
}

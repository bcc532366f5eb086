import { View } from 'react-native';
import { translate, TYPES } from '../../functions/engine/index.js';
import { own } from '../../functions/engine/json.js';
import { answerText } from '../../questions/answerText';
import { answersOf, flagsOf, nameOfResponse } from '../../stores/responses/submissionFacts';
import { chooseLanguage } from '../../utils/languages';
import { plainText } from '../../utils/markdown';
import Icon from '../Icon';
import ResponseLink from './ResponseLink';

const ANSWER_COLUMNS = 8;

function nameCell(row, form, t) {
  const flags = flagsOf(row, form).map((flag) => t(`responses.flags.${flag}`));
  return (
    <ResponseLink submission={row} text={nameOfResponse(row)}>
      {flags.length > 0 && (
        <View role="img" aria-label={flags.join(' ')}>
          <Icon name="flag" size={16} color="warning" />
        </View>
      )}
    </ResponseLink>
  );
}

/** The first questions of `headingForm`. Each row's answer is worded by its own version. */
function answerColumns({ headingForm, forms, languageWishes, translator }) {
  const { languages } = headingForm.definition;
  const language = chooseLanguage(languages, languageWishes);

  const render = (key) => (row) => {
    const { definition, questions } = forms.get(row.version) ?? {};
    const question = questions?.get(key)?.question;
    const value = own(answersOf(row), key);
    return question ? answerText({ question, value, definition, language }, translator) : '';
  };

  return [...headingForm.questions.values()]
    .filter(({ repeats }) => repeats.length === 0)
    .filter(({ question: { type } }) => TYPES[type].isAsked && TYPES[type].holdsAnswer)
    .slice(0, ANSWER_COLUMNS)
    .map(({ question: { key, label } }) => ({
      key: `answer ${key}`,
      title: plainText([{ text: translate(label, language, languages) }]) || key,
      width: 190,
      render: render(key),
    }));
}

export function responseColumns({ nameOf, ...wording }) {
  const { t, formatMoment } = wording.translator;
  return [
    {
      key: 'name',
      title: t('responses.response'),
      width: 190,
      render: (row) => nameCell(row, wording.forms.get(row.version), t),
    },
    {
      key: 'received',
      title: t('responses.received'),
      width: 210,
      render: (row) => formatMoment(row.synced_at),
    },
    {
      key: 'enumerator',
      title: t('responses.enumerator'),
      width: 170,
      render: (row) => nameOf(row.member_id),
    },
    { key: 'version', title: t('responses.version'), width: 88, render: (row) => row.version },
    ...(wording.headingForm ? answerColumns(wording) : []),
  ];
}

import { useState } from 'react';
import { ADMINS } from '../../functions/contract/roles.js';
import { confirm, reportError, toast } from '../../stores/feedback';
import { useMember } from '../../stores/session';
import { useTranslator } from '../../stores/settings';
import { changeSurvey, renameSurvey } from '../../stores/surveys';
import Dialog from '../Dialog';
import OptionRow from './OptionRow';
import NameDialog from './NameDialog';

const ICONS = {
  rename: 'pencil-outline',
  close: 'lock-closed-outline',
  reopen: 'lock-open-outline',
  archive: 'archive-outline',
  unarchive: 'arrow-undo-outline',
};
const STATUS_ACTIONS = { draft: [], published: ['close'], closed: ['reopen'] };

/** What an author can do to a survey from the list. */
export default function SurveyActions({ survey, onClose }) {
  const { t } = useTranslator();
  const { role } = useMember();
  const [isRenaming, setIsRenaming] = useState(false);
  const words = (action, part) => t(`surveys.actions.${action}.${part}`, { title: survey.title });

  async function perform(action) {
    if (action === 'rename') return setIsRenaming(true);
    onClose();
    const question = {
      title: words('close', 'question'),
      body: words('close', 'consequence'),
      action: words('close', 'name'),
      danger: true,
    };
    if (action === 'close' && !(await confirm(question))) return;
    await changeSurvey(survey.id, action);
    toast(words(action, 'done'));
  }

  if (isRenaming) {
    return (
      <NameDialog
        heading={words('rename', 'name')}
        label={t('surveys.title')}
        action={t('common.save')}
        initial={survey.title}
        onSubmit={(title) => renameSurvey(survey.id, title)}
        onClose={onClose}
      />
    );
  }

  const actions = [
    'rename',
    ...(ADMINS.includes(role) ? STATUS_ACTIONS[survey.status] : []),
    survey.archived ? 'unarchive' : 'archive',
  ];
  return (
    <Dialog title={survey.title} onClose={onClose}>
      {actions.map((action) => (
        <OptionRow
          key={action}
          icon={ICONS[action]}
          name={words(action, 'name')}
          description={words(action, 'description')}
          onPress={() => perform(action).catch(reportError)}
        />
      ))}
    </Dialog>
  );
}

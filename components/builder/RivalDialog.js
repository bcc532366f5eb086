import { useTranslator } from '../../stores/settings';
import Button from '../Button';
import Dialog from '../Dialog';
import Text from '../Text';
import ChangeList from '../versions/ChangeList';

const VARIANTS = { theirs: 'secondary', mine: 'danger', both: 'primary' };

/** Shows other work and asks what to keep. `words` is its part of the locales. */
export default function RivalDialog({ words, text, comparison, choices, onClose }) {
  const { t } = useTranslator();
  const actions = Object.entries(choices).map(([choice, choose]) => (
    <Button
      key={choice}
      variant={VARIANTS[choice]}
      title={t(`builder.${words}.${choice}`)}
      onPress={() => {
        onClose();
        choose();
      }}
    />
  ));
  return (
    <Dialog title={t(`builder.${words}.title`)} width={600} actions={actions} onClose={onClose}>
      <Text>{text}</Text>
      <ChangeList comparison={comparison} />
    </Dialog>
  );
}

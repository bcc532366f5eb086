import { StyleSheet, View } from 'react-native';
import { canBeAssigned } from '../../../functions/contract/people.js';
import { useTranslator } from '../../../stores/settings';
import { shared, TOUCH_TARGET } from '../../../theme';
import Button from '../../Button';
import IconButton from '../../IconButton';
import Text from '../../Text';
import Toolbar from '../Toolbar';
import AssignDialog from './AssignDialog';
import RemoveDialog from './RemoveDialog';
import RoleDialog from './RoleDialog';

const whoIs = (status) => (person) => person.status === status;

// Each is named as on the server, and is offered for those of the chosen whom it `suits`.
const TASKS = [
  { action: 'assign', suits: canBeAssigned, Dialog: AssignDialog },
  { action: 'changeRole', suits: () => true, Dialog: RoleDialog },
  { action: 'resendInvitations', suits: whoIs('invited') },
  { action: 'restoreMembers', suits: whoIs('removed') },
  { action: 'revokeInvitations', suits: whoIs('invited'), danger: true },
  { action: 'removeMembers', suits: whoIs('active'), danger: true, Dialog: RemoveDialog },
];

/** How many people are in view or chosen, and what can be done with the chosen. */
export default function ActionBar({ list: { rows, chosen, clearChoice }, onStart }) {
  const { t } = useTranslator();
  const tasks = TASKS.map(({ suits, ...task }) => ({ ...task, people: chosen.filter(suits) }));
  return (
    <Toolbar>
      <View style={[shared.row, styles.count]}>
        {chosen.length > 0 && (
          <IconButton icon="close" label={t('team.members.clear')} onPress={clearChoice} />
        )}
        <Text role="status" variant="strong">
          {chosen.length
            ? t('team.members.selected', { number: chosen.length })
            : t('team.people', { count: rows.length })}
        </Text>
      </View>
      {tasks
        .filter(({ people }) => people.length)
        .map((task) => (
          <Button
            key={task.action}
            variant={task.danger ? 'danger' : 'secondary'}
            title={t(`team.actions.${task.action}.button`)}
            onPress={() => onStart(task)}
          />
        ))}
    </Toolbar>
  );
}

const styles = StyleSheet.create({ count: { minHeight: TOUCH_TARGET } });

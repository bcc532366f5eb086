import { useState } from 'react';
import RoleSelect from '../RoleSelect';
import PeopleDialog from './PeopleDialog';

export default function RoleDialog(props) {
  const [role, setRole] = useState(props.people.length === 1 ? props.people[0].role : 'enumerator');
  return (
    <PeopleDialog {...props} readInput={() => ({ role })}>
      <RoleSelect value={role} onChange={setRole} />
    </PeopleDialog>
  );
}

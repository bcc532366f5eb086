import { rolloutOf } from '../../../utils/rollout';

test('every device of the assigned counts, and so does someone who has none yet', () => {
  const members = ['Cy', 'Bo', 'Al', 'Unassigned'].map((name) => ({
    id: name,
    user_id: name,
    name,
  }));
  const assignments = ['Al', 'Bo', 'Cy', 'Removed', 'Unassigned'].map((member_id) => ({
    member_id,
    active: member_id !== 'Unassigned',
  }));
  const device = (owner_id, versions) => ({ owner_id, versions, reported_at: 5 });
  const devices = [
    device('Al', { survey: 4 }),
    device('Al', { survey: 3 }),
    device('Bo', { another: 4 }),
    device('Unassigned', { survey: 4 }),
    device('Removed', { survey: 2 }),
  ];
  expect(
    rolloutOf({ id: 'survey', current_version: 4 }, assignments, members, devices),
  ).toMatchObject({
    total: 4,
    behind: [
      { name: 'Al', version: 3, seen_at: 5 },
      { name: 'Bo', version: undefined, seen_at: 5 },
      { name: 'Cy', version: undefined, seen_at: undefined },
    ],
  });
});

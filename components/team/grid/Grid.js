import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { nameOf } from '../../../functions/contract/people.js';
import { confirm } from '../../../stores/feedback';
import { useTranslator } from '../../../stores/settings';
import { checkedOver } from '../../../stores/team/useMemberList';
import { space } from '../../../theme';
import Checkbox from '../../Checkbox';
import DataTable from '../../DataTable';
import Text from '../../Text';
import PersonName from '../PersonName';
import Tick from './Tick';

const ALL_ENUMERATORS = { id: 'all' };
const ROOM_FOR_A_CHECKBOX = 190;

const scopeOf = (people, surveys) => ({
  memberIds: new Set(people.map(({ id }) => id)),
  survey_ids: surveys.map(({ id }) => id),
});

// Its props are plain values, so that a click redraws only the cells that it changes.
const Cell = memo(function Cell({ memberId, surveyId, ...props }) {
  return <Tick {...props} scope={() => scopeOf([{ id: memberId }], [{ id: surveyId }])} />;
});

function ColumnHead({ survey, people, onChange, onTarget }) {
  const { t } = useTranslator();
  const { id, title } = survey;
  const isTicked = ({ assigned }) => id in assigned;

  async function askBeforeTaking(change) {
    const body = t('team.grid.takeBody', { count: people.length });
    if (
      change.active ||
      (await confirm({ title, body, action: t('team.grid.take'), danger: true }))
    )
      onChange(change);
  }

  return (
    <View style={styles.head}>
      <Text variant="label" numberOfLines={2}>
        {title}
      </Text>
      <Tick
        label={t('team.grid.column', { title })}
        checked={checkedOver(people, isTicked)}
        disabled={!people.length}
        scope={({ onlyTicked } = {}) =>
          scopeOf(onlyTicked ? people.filter(isTicked) : people, [survey])
        }
        onChange={askBeforeTaking}
        onTarget={onTarget}
      />
    </View>
  );
}

/** People by the surveys `inView`. The checkbox of a row stands for all the `surveys`. */
export default function Grid({ people, surveys, inView, nameWidth, surveyWidth, ...handlers }) {
  const { t } = useTranslator();
  const forAll = t('team.grid.forAll');
  const labelOf = (name, { title }) => t('team.grid.cell', { name, title });

  const rowHead = (person) =>
    person === ALL_ENUMERATORS ? (
      <Text variant="label">{forAll}</Text>
    ) : (
      <View style={styles.rowHead}>
        {nameWidth >= ROOM_FOR_A_CHECKBOX && (
          <Checkbox
            hideLabel
            label={t('team.grid.row', { name: nameOf(person) })}
            checked={checkedOver(surveys, ({ id }) => id in person.assigned)}
            onChange={(active) => handlers.onChange({ ...scopeOf([person], surveys), active })}
            style={styles.rowCheckbox}
          />
        )}
        <PersonName person={person} />
      </View>
    );

  const cell = (survey, person) =>
    person === ALL_ENUMERATORS ? (
      <Tick
        {...handlers}
        label={labelOf(forAll, survey)}
        checked={Boolean(survey.assign_all)}
        target={survey.assign_all_target}
        scope={() => ({ survey_ids: [survey.id] })}
      />
    ) : (
      <Cell
        {...handlers}
        label={labelOf(nameOf(person), survey)}
        checked={survey.id in person.assigned}
        target={person.assigned[survey.id]}
        memberId={person.id}
        surveyId={survey.id}
      />
    );

  return (
    <DataTable
      label={t('team.tabs.assignments')}
      rows={[ALL_ENUMERATORS, ...people]}
      rowKey={({ id }) => id}
      columns={[
        { key: 'name', title: t('team.name'), width: nameWidth, render: rowHead },
        ...inView.map((survey) => ({
          key: survey.id,
          width: surveyWidth,
          header: <ColumnHead survey={survey} people={people} {...handlers} />,
          render: (person) => cell(survey, person),
        })),
      ]}
    />
  );
}

const styles = StyleSheet.create({
  head: { flexGrow: 1, justifyContent: 'space-between', paddingTop: space.sm },
  rowHead: { flexDirection: 'row', alignItems: 'center' },
  rowCheckbox: { marginStart: -space.md },
});

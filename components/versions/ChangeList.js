import { StyleSheet, View } from 'react-native';
import { nodeAt } from '../../stores/builder/formTree';
import { useTranslator } from '../../stores/settings';
import { shared, space } from '../../theme';
import Badge from '../Badge';
import { labelIn } from '../builder/names';
import Card from '../Card';
import Paged from '../surveys/Paged';
import Text from '../Text';
import { describeChange } from './describeChange';

const Line = (props) => <Text variant="small" numberOfLines={4} {...props} />;

function Change({ change, label, onPress }) {
  const { t } = useTranslator();
  const { heading, tone, notes, from, to } = describeChange(t, change);
  const place = change.list ? t('changes.list', { name: change.list }) : t('builder.wholeForm');
  return (
    <Card onPress={onPress} style={styles.change}>
      <View style={shared.wrap}>
        <Badge text={heading} tone={tone} icon={change.altersData && 'warning'} />
        <Text variant="label" style={shared.shrink}>
          {change.key ?? place}
        </Text>
      </View>
      {(notes.length ? notes : [label]).filter(Boolean).map((note) => (
        <Line key={note} color="muted">
          {note}
        </Line>
      ))}
      {from ? <Line color="danger">{`− ${from}`}</Line> : null}
      {to ? <Line color="success">{`+ ${to}`}</Line> : null}
    </Card>
  );
}

/** The changes of a comparison. With `onOpen`, each leads to its question if that still exists. */
export default function ChangeList({ comparison: { before, after, changes }, onOpen }) {
  const { t } = useTranslator();
  if (changes.length === 0) return <Text color="muted">{t('changes.none')}</Text>;
  return (
    <Paged items={changes}>
      {(change, index) => {
        const form = change.kind === 'removed' ? before : after;
        const isLink = onOpen && change.key && form === after;
        return (
          <Change
            key={index}
            change={change}
            label={change.key && labelIn(form, nodeAt(form, change.key))}
            onPress={isLink ? () => onOpen(change.key) : undefined}
          />
        );
      }}
    </Paged>
  );
}

const styles = StyleSheet.create({ change: { gap: 2, padding: space.md } });

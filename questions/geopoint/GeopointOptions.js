import FlagField from '../../components/builder/FlagField';

export default function GeopointOptions() {
  return <FlagField field="allow_placing" />;
}

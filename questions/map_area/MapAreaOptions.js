import FlagField from '../../components/builder/FlagField';

export default function MapAreaOptions() {
  return <FlagField field="shape" on="line" />;
}

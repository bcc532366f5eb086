import ExpressionField from '../../components/builder/ExpressionField';

export default function CalculateOptions() {
  return <ExpressionField field="calculation" example="count(${people})" />;
}

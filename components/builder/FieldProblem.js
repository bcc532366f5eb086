import Notice from '../Notice';
import { useFinding } from './useFinding';

/** The problem in a field that has no one input to show it, such as a list. */
export default function FieldProblem({ field }) {
  const { error } = useFinding(field);
  return error ? <Notice tone="danger" text={error} /> : null;
}

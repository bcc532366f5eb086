import ErrorNotice from './ErrorNotice';
import Loading from './Loading';

/** Shows the state of a `useLoad` or `useLive…`: a spinner, its error, or `children(data)`. */
export default function Loaded({ state, children }) {
  if (state.error) return <ErrorNotice error={state.error} onRetry={state.retry} />;
  return state.loading ? <Loading /> : children(state.data);
}

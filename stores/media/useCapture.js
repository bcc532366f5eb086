import { useContext, useState } from 'react';
import { confirm, reportError } from '../feedback';
import { getTranslator } from '../settings';
import { MediaContext } from './scope';
import { useIsMounted } from './useIsMounted';

// Storing such a file again would fail in the same way.
const HOPELESS = ['file_empty', 'file_too_large'];

/**
 * The file of one answer, given an Answer view's props. `keep(capturing)` takes the promise of a
 * temporary `{ uri, mime }`, or of null, and sees it through even if the view goes meanwhile.
 */
export function useCapture({ raw, onChange, onPending }) {
  const scope = useContext(MediaContext);
  const isMounted = useIsMounted();
  const [state, setState] = useState({});
  const media = raw || null;

  // Until the draft is saved it still names the old file.
  async function replaceWith(next) {
    if ((await onChange(next)) && media) await scope.remove(media);
  }

  async function store(capturing) {
    let unstored;
    setState({ busy: true });
    try {
      unstored = await capturing;
      const next = unstored && (await scope.put(unstored));
      unstored = null;
      if (next) await replaceWith(next);
      setState({});
    } catch (error) {
      setState({ error, unstored: HOPELESS.includes(error.code) ? null : unstored });
      if (!isMounted()) reportError(error);
    }
  }

  function keep(capturing) {
    const storing = store(capturing);
    onPending(storing);
    return storing;
  }

  async function remove() {
    const { t } = getTranslator();
    const question = { title: t('capture.removeTitle'), body: t('capture.removeBody') };
    if (await confirm({ ...question, action: t('common.remove'), danger: true }))
      await replaceWith(null).catch((error) => setState({ error }));
  }

  const { busy, error, unstored } = state;
  return { media, busy, error, keep, remove, retry: unstored ? () => keep(unstored) : undefined };
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { takeQuietFix } from '../../device/location';
import { warnBeforeClosing } from '../../device/closing';
import { confirm, reportError, toast } from '../feedback';
import { getTranslator, useTranslator } from '../settings';

function useStartPoint({ store, startPointPaths }) {
  useEffect(() => {
    const { interview, record } = store.getState();
    const blank = startPointPaths.filter((path) => !interview.valueAt(path));
    if (!blank.length) return undefined;
    return takeQuietFix((fix) => blank.forEach((path) => record(path, fix)), reportError);
  }, [store, startPointPaths]);
}

/** The ways out of an open draft. None of them leaves an unsaved answer behind without asking. */
export function useDraftLifetime(opened) {
  const { store } = opened;
  const { t } = useTranslator();
  const navigation = useNavigation();
  const isDone = useRef(false);
  const hasFailed = useStore(store, ({ saveError }) => Boolean(saveError));
  useStartPoint(opened);

  usePreventRemove(hasFailed, async ({ data }) => {
    const mayLeave =
      isDone.current ||
      (await confirm({
        title: t('fill.leaveTitle'),
        body: t('fill.leaveBody'),
        action: t('fill.leave'),
        danger: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  useEffect(() => {
    const stopWarning = warnBeforeClosing(() => store.getState().isUnsaved);
    return () => {
      stopWarning();
      if (isDone.current) return;
      const { edits, isUnsaved } = store.getState();
      if (edits && !isUnsaved) toast(getTranslator().t('fill.draftSaved'));
      // A save that fails from here on has no screen to show it.
      store.subscribe(({ saveError }, last) => {
        if (saveError && saveError !== last.saveError) reportError(saveError);
      });
    };
  }, [store]);

  const leave = useCallback(
    (news) => {
      isDone.current = true;
      toast(news);
      navigation.popTo('Home');
    },
    [navigation],
  );

  const saveDraft = useCallback(async () => {
    if (await store.getState().saveNow()) leave(t('fill.draftSaved'));
  }, [store, leave, t]);

  async function finalize(answers) {
    await opened.finalize(answers);
    leave(t('fill.finalized'));
  }

  return { saveDraft, finalize };
}

import { StyleSheet } from 'react-native';
import { FillContext, useFill } from '../../stores/fill/context';
import { pathOf, progressAt, REVIEW } from '../../stores/fill/pages';
import { useTranslator } from '../../stores/settings';
import { space } from '../../theme';
import ProgressBar from '../ProgressBar';
import Screen from '../Screen';
import FillFooter from './FillFooter';
import FormLanguage from './FormLanguage';
import JumpList from './JumpList';
import LanguageDialog from './LanguageDialog';
import PageStatus from './PageStatus';
import QuestionPage from './QuestionPage';
import ReviewPage from './ReviewPage';
import RosterPage from './RosterPage';
import Shortcuts from './Shortcuts';
import { usePageScroll } from './usePageScroll';

function Pages({ isPreview, onFinalize }) {
  const { pages, page, language, dialog } = useFill('pages', 'page', 'language', 'dialog');
  const { t } = useTranslator();
  const pageId = pathOf(page).join('/');
  const { scrollProps, ...scrolling } = usePageScroll(pageId);
  const { passed, total } = progressAt(pages, page);

  return (
    <>
      <ProgressBar
        label={t('fill.progress')}
        progress={page === REVIEW ? 1 : passed / (total + 1)}
        style={styles.progress}
      />
      <Screen padded={false} footer={<FillFooter onFinalize={onFinalize} />} {...scrollProps}>
        <FormLanguage language={language} style={styles.page}>
          <PageStatus isPreview={isPreview} />
          {page.step.items && <QuestionPage key={pageId} {...scrolling} />}
          {page.step.repeat && <RosterPage key={pageId} {...scrolling} />}
          {page === REVIEW && <ReviewPage />}
          <Shortcuts />
        </FormLanguage>
      </Screen>
      {dialog === 'sections' && <JumpList />}
      {dialog === 'language' && <LanguageDialog />}
    </>
  );
}

/** An open interview, a page at a time. `onFinalize(answers)` is called once they are all valid. */
export default function FillView({ store, ...props }) {
  return (
    <FillContext value={store}>
      <Pages key={store.getState().id} {...props} />
    </FillContext>
  );
}

const styles = StyleSheet.create({
  progress: { borderRadius: 0 },
  page: { flexGrow: 1, gap: space.sm, padding: space.lg, paddingTop: space.sm },
});

import { useLatestResponses } from '../../stores/responses/useResponses';
import { useTranslator } from '../../stores/settings';
import EmptyState from '../EmptyState';
import Loaded from '../Loaded';
import ResponseSummary from './ResponseSummary';
import ResponseTable from './ResponseTable';

export default function LiveResponses({ survey, filtering: { selection, isFiltered } }) {
  const { t } = useTranslator();
  const state = useLatestResponses(selection);

  const nothing = isFiltered ? (
    <EmptyState icon="search" title={t('responses.noMatch')} body={t('responses.noMatchBody')} />
  ) : (
    <EmptyState
      icon="file-tray-outline"
      title={t('responses.empty')}
      body={t(survey.current_version ? 'responses.emptyBody' : 'responses.unpublished')}
    />
  );

  return (
    <Loaded state={state}>
      {(latest) =>
        latest.rows.length === 0 ? (
          nothing
        ) : (
          <>
            <ResponseSummary selection={selection} latest={latest} />
            <ResponseTable survey={survey} selection={selection} latest={latest} />
          </>
        )
      }
    </Loaded>
  );
}

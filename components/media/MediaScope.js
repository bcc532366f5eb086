import { useEffect, useMemo, useState } from 'react';
import { scratchMediaStore } from '../../models/scratchMediaStore';
import { MediaContext, mediaScope } from '../../stores/media/scope';

/**
 * Tells the views below it where files are. `store` is the device's MediaStore, and a file that it
 * lacks comes from the server. Without one, as in a preview, captures last as long as the scope.
 */
export default function MediaScope({ store, submissionId, surveyId, baselineId, children }) {
  const [scratch] = useState(scratchMediaStore);
  useEffect(() => scratch.clear, [scratch]);
  const scope = useMemo(
    () => mediaScope({ store: store ?? scratch, submissionId, surveyId, baselineId }),
    [store, scratch, submissionId, surveyId, baselineId],
  );
  return <MediaContext value={scope}>{children}</MediaContext>;
}

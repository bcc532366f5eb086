export default {
  survey_closed: 'Survey closed',
  never_assigned: 'This survey has not been assigned to you.',
  unknown_version: 'The server does not have version %{version} of this form.',
  wrong_sender: 'This record was collected by another user or for another organization.',
  id_taken: 'The server holds a different record under this id.',
  record_altered: 'This record has changed since it was finalized.',
  media_incomplete: 'The server does not have the whole file for “%{question}”.',
};

export default {
  survey_closed: 'Survey closed',
};

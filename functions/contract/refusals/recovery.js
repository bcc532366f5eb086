export default {
  unknown_collector: 'Whoever collected this record has never been a member of this organization.',
};

export { makeRecord, submitAnswers, submitRecords } from '../../demo/submissions.js';

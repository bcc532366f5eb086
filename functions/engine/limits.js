const KB = 1000;
const MB = 1000 * KB;
const KiB = 1024;
const MiB = 1024 * KiB;

/** Every limit that a user can meet. docs/limits.md explains them. */
export const LIMITS = {
  formQuestions: 10_000,
  formChoices: 100_000,
  formPackedBytes: 900 * KB,
  formUnpackedBytes: 50 * MB,
  formDepth: 100,
  formImages: 500,
  formLanguages: 500,
  formLogicLength: 3_000_000,
  formPatternSteps: 200_000,

  expressionLength: 10_000,
  expressionDepth: 200,
  patternLength: 2000,
  patternSteps: 10_000,

  answerBytes: 900 * KB,
  repeatInstances: 1000,
  interviewQuestions: 500_000,

  workbookBytes: 20 * MB,
  workbookUnpackedBytes: 200 * MB,

  fileBytes: 100 * MB,
  fileChunkBytes: 256 * KiB,
  fileRangeBytes: 4 * MiB,
  photoSidePixels: 1600,
  photoQuality: 0.7,
  videoSeconds: 120,
  audioSeconds: 600,
  lowStorageBytes: 200 * MB,
  gpsAccuracyMetres: 50,
  packTiles: 6000,
  exportBytes: 400 * MB,
  exportSeconds: 1800,
  backupBytes: 2000 * MB,

  batchRecords: 100,
  batchBytes: 1 * MB,

  translationBytes: 900 * KB,
  nameLength: 200,
  passwordLength: 8,
  offlineDays: 30,
  invitationDays: 14,
  invitationRows: 5000,
  peoplePerCommit: 100,
  assignmentTarget: 1_000_000,
  joinCodeDays: 30,
  joinCodeUses: 1000,
  joinGuesses: 10,
  joinGuessMinutes: 15,
};

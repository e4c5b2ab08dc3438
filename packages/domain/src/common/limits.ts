/** Sizes that phone and server both enforce. Text limits count characters. */
export const limits = {
  dogName: 60,
  shortText: 200,
  address: 500,
  notes: 10_000,
  maxWeightLb: 250,
  maxDoseMg: 100_000,
  draftAnswers: 100,
  /** Above `notes`, so that a draft can hold an answer that is still too long. */
  draftAnswerLength: 20_000,
  recordsAtIntake: 100,
  recordsPerDog: 1_000,
  documentsPerDog: 300,
  adoptersPerDog: 200,
  historyPerDog: 2_000,
  dogsPerRun: 200,
  partnersPerRun: 50,
  uploadBytes: 20 * 1024 * 1024,
  uploadPixels: 50_000_000,
  minPassword: 8,
  maxPassword: 200,
  listPage: 1_000,
} as const;

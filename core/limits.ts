export interface Range {
  min: number;
  max: number;
}

/** Past any of these, the answer is a quick refusal and nothing stored is harmed. */
export const LIMITS = {
  dogsPerOwner: 50,
  ownersPerDog: 8,
  tasksPerDog: 200,
  careItemsPerDog: 200,
  /** iOS keeps only 64. */
  reminders: 60,
  dosesPerDay: 6,
  nameLength: 30,
  titleLength: 80,
  noteLength: 5000,
  repeatDays: { min: 1, max: 1100 },
  weightKg: { min: 0.1, max: 120 },
  breaths: { min: 4, max: 200 },
  shape: { min: 1, max: 9 },
  kcalPerCup: { min: 100, max: 1000 },
  kcalPerKg: { min: 300, max: 7000 },
  gramsPerDay: { min: 5, max: 6000 },
  cupsPerDay: { min: 0.1, max: 20 },
  ageYears: 30,
  fillInDays: 7,
  photoBytes: 2 * 1024 * 1024,
  photoPixels: 1280,
  uploadsPerDay: 200,
  scansPerDay: 50,
  linksPerHour: 5,
  linkMinutes: 15,
  codeLength: 6,
  codeTries: 5,
  inviteDays: 7,
  inviteCodeLength: 8,
  syncChanges: 500,
  syncBytes: 1024 * 1024,
} as const;

export const within = (value: number, { min, max }: Range): boolean => value >= min && value <= max;

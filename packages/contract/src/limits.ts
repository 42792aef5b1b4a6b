/** Every stated limit. Text lengths are in graphemes, as `countCharacters` counts them. */
export const limits = {
  minimumAge: 18,

  displayName: { min: 2, max: 30 },
  bio: { min: 0, max: 500 },
  firstLetterQuestion: { min: 0, max: 140 },
  letterBody: { min: 50, max: 5000 },
  postText: { min: 1, max: 1000 },
  reportNote: { min: 0, max: 300 },
  appealText: { min: 1, max: 1000 },
  privateNote: { min: 0, max: 2000 },
  searchText: { min: 1, max: 100 },

  interests: { min: 1, max: 5 },
  maxLanguages: 8,
  maxPostTags: 3,
  maxRequestCap: 100,
  maxAwayDays: 365,
  maxDrafts: 500,

  picksPerDay: 5,
  pickInactivityDays: 30,
  freeLettersPerDay: 3,
  ideasPerDay: 30,
  requestWaitDays: 30,
  autoHideReporterCount: 3,
  pageSize: 20,

  jsonBodyBytes: 256 * 1024,
  photoBytes: 15 * 1024 * 1024,
  photoPixels: 64_000_000,

  signInMinutes: 10,
  codeTriesPerAttempt: 5,
  wrongCodesPerAddressPerDay: 10,
  signInMailsPerAddress: { count: 5, seconds: 15 * 60 },
  signInMailsPerIpAddress: { count: 200, seconds: 60 * 60 },
  sends: { count: 20, seconds: 60 },
  /** Profile saves, photo uploads and attempts to post, which each cost screening or decoding. */
  edits: { count: 40, seconds: 60 },
  posts: { count: 30, seconds: 24 * 60 * 60 },
  reports: { count: 20, seconds: 24 * 60 * 60 },
} as const;

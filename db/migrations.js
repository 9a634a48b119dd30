/**
 * The schema, as SQL scripts in order. `PRAGMA user_version` counts the applied ones.
 * Once released, a script never changes: append a new one.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    language TEXT CHECK (language IN ('sv', 'en')),
    themeMode TEXT NOT NULL CHECK (themeMode IN ('system', 'light', 'dark')),
    lastExportedAt TEXT
  ) STRICT;
  INSERT INTO settings (id, themeMode) VALUES (1, 'system');

  CREATE TABLE fields (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    -- Computed in JavaScript, because NOCASE and lower() handle only ASCII.
    nameKey TEXT NOT NULL UNIQUE,
    areaHa REAL CHECK (areaHa BETWEEN 0.01 AND 10000),
    crop TEXT,
    notes TEXT,
    farmName TEXT,
    soilType TEXT CHECK (soilType IN ('sand', 'silt', 'clay', 'organic')),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    fieldId TEXT NOT NULL REFERENCES fields ON DELETE CASCADE,
    date TEXT NOT NULL CHECK (date IS date(date)),
    lat REAL CHECK (lat BETWEEN -90 AND 90),
    lng REAL CHECK (lng BETWEEN -180 AND 180),
    locationSource TEXT NOT NULL CHECK (locationSource IN ('gps', 'manual', 'none')),
    locationAccuracyM REAL CHECK (locationAccuracyM >= 0),
    siteName TEXT,
    crop TEXT,
    soilMoisture TEXT CHECK (soilMoisture IN ('dry', 'moist', 'wet')),
    selectedSubtests TEXT NOT NULL CHECK (json_valid(selectedSubtests)),
    earthwormCount INTEGER CHECK (earthwormCount >= 0),
    spadeTreadCount INTEGER CHECK (spadeTreadCount >= 0),
    notes TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    CHECK ((lat IS NULL) = (locationSource = 'none') AND (lng IS NULL) = (lat IS NULL))
  ) STRICT;
  CREATE INDEX sessionsByField ON sessions (fieldId, date, createdAt, id);

  CREATE TABLE generalResults (
    sessionId TEXT PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    totalScore INTEGER NOT NULL CHECK (totalScore BETWEEN 0 AND maxScore),
    maxScore INTEGER NOT NULL,
    verdict TEXT NOT NULL CHECK (verdict IN ('good', 'watch', 'problem')),
    unknownCount INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE generalAnswers (
    sessionId TEXT NOT NULL REFERENCES generalResults ON DELETE CASCADE,
    questionKey TEXT NOT NULL,
    value INTEGER NOT NULL CHECK (value BETWEEN 0 AND 2),
    isUnknown INTEGER NOT NULL CHECK (isUnknown = 0 OR (isUnknown = 1 AND value = 0)),
    PRIMARY KEY (sessionId, questionKey)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE profilePhotos (
    id TEXT PRIMARY KEY,
    sessionId TEXT NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    -- NULL if the photo was imported without its picture.
    fileName TEXT UNIQUE,
    width INTEGER NOT NULL CHECK (width > 0),
    height INTEGER NOT NULL CHECK (height > 0)
  ) STRICT;

  CREATE TABLE layerLines (
    id TEXT PRIMARY KEY,
    photoId TEXT NOT NULL REFERENCES profilePhotos ON DELETE CASCADE,
    "order" INTEGER NOT NULL CHECK ("order" >= 0),
    points TEXT NOT NULL CHECK (json_array_length(points) >= 2),
    depthCm REAL NOT NULL CHECK (depthCm BETWEEN 0 AND 200),
    UNIQUE (photoId, "order"),
    UNIQUE (photoId, depthCm)
  ) STRICT;

  CREATE TABLE layerScores (
    sessionId TEXT NOT NULL REFERENCES profilePhotos (sessionId) ON DELETE CASCADE,
    layerOrder INTEGER NOT NULL CHECK (layerOrder >= 0),
    score INTEGER NOT NULL CHECK (score BETWEEN 1 AND 5),
    PRIMARY KEY (sessionId, layerOrder)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE layerAnswers (
    sessionId TEXT NOT NULL,
    layerOrder INTEGER NOT NULL,
    questionKey TEXT NOT NULL,
    value INTEGER NOT NULL CHECK (value BETWEEN 0 AND 2),
    PRIMARY KEY (sessionId, layerOrder, questionKey),
    FOREIGN KEY (sessionId, layerOrder) REFERENCES layerScores ON DELETE CASCADE
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE infiltrationLevels (
    id TEXT PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    depthCm REAL NOT NULL CHECK (depthCm BETWEEN 0 AND 200),
    ringDiameterCm REAL NOT NULL CHECK (ringDiameterCm BETWEEN 5 AND 50),
    volumeMl REAL NOT NULL CHECK (volumeMl BETWEEN 50 AND 5000),
    seconds REAL NOT NULL CHECK (seconds BETWEEN 1 AND 86400),
    remainingWaterMm REAL CHECK (remainingWaterMm >= 0),
    rateMmPerH REAL NOT NULL CHECK (rateMmPerH >= 0)
  ) STRICT;
  CREATE INDEX infiltrationLevelsBySession ON infiltrationLevels (sessionId);

  CREATE TABLE subtestDrafts (
    sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
    subtest TEXT NOT NULL CHECK (subtest IN ('general', 'structure', 'infiltration')),
    formValues TEXT NOT NULL CHECK (json_valid(formValues)),
    photoFileName TEXT AS (formValues ->> '$.photo.fileName') STORED,
    updatedAt TEXT NOT NULL,
    PRIMARY KEY (sessionId, subtest)
  ) STRICT;

  CREATE TABLE actionItems (
    id TEXT PRIMARY KEY,
    fieldId TEXT NOT NULL REFERENCES fields ON DELETE CASCADE,
    measureKey TEXT,
    customText TEXT,
    note TEXT,
    targetSeason TEXT,
    done INTEGER NOT NULL CHECK (done IN (0, 1)),
    doneAt TEXT,
    updatedAt TEXT NOT NULL,
    CHECK (measureKey IS NOT NULL OR customText IS NOT NULL)
  ) STRICT;
  CREATE INDEX actionItemsByField ON actionItems (fieldId);

  -- Photo files that may have no reference. The triggers also fire for cascaded deletes.
  CREATE TABLE photoCleanupQueue (id INTEGER PRIMARY KEY, fileName TEXT NOT NULL) STRICT;

  CREATE TRIGGER enqueueDeletedPhoto AFTER DELETE ON profilePhotos
  WHEN OLD.fileName IS NOT NULL
  BEGIN INSERT INTO photoCleanupQueue (fileName) VALUES (OLD.fileName); END;

  CREATE TRIGGER enqueueDeletedDraftPhoto AFTER DELETE ON subtestDrafts
  WHEN OLD.photoFileName IS NOT NULL
  BEGIN INSERT INTO photoCleanupQueue (fileName) VALUES (OLD.photoFileName); END;

  CREATE TRIGGER enqueueReplacedDraftPhoto AFTER UPDATE ON subtestDrafts
  WHEN OLD.photoFileName IS NOT NULL AND OLD.photoFileName IS NOT NEW.photoFileName
  BEGIN INSERT INTO photoCleanupQueue (fileName) VALUES (OLD.photoFileName); END;
  `,
];

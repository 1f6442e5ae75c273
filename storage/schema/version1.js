// The schema of release 1.0.0. A released step is never edited.
export const PERIOD = `TEXT NOT NULL CHECK (
  period GLOB '[0-9][0-9][0-9][0-9]-[01][0-9]' AND substr(period, 6) BETWEEN '01' AND '12'
  AND period >= '1970-01')`;

// Naming the profile too keeps a row from pointing at another profile's category.
export const IN_CATEGORY = `FOREIGN KEY (category_id, profile_id)
  REFERENCES categories (id, profile_id) ON DELETE CASCADE`;

const ADD_TO_TOTAL = `
  INSERT INTO monthly_totals VALUES (new.category_id, new.period, new.amount_minor, 1)
  ON CONFLICT DO UPDATE
    SET total_minor = total_minor + new.amount_minor, bill_count = bill_count + 1;`;

const TAKE_FROM_TOTAL = `
  DELETE FROM monthly_totals
    WHERE category_id = old.category_id AND period = old.period AND bill_count = 1;
  UPDATE monthly_totals
    SET total_minor = total_minor - old.amount_minor, bill_count = bill_count - 1
    WHERE category_id = old.category_id AND period = old.period;`;

const REFUSE_CHANGE = `BEGIN SELECT RAISE(ABORT, 'A frozen snapshot cannot change'); END`;

export const FROZEN_GUARDS = `
CREATE TRIGGER frozen_on_update BEFORE UPDATE ON snapshots WHEN old.frozen ${REFUSE_CHANGE};
-- In a cascade the category has already gone, so its snapshots may follow.
CREATE TRIGGER frozen_on_delete BEFORE DELETE ON snapshots
  WHEN old.frozen AND EXISTS (SELECT 1 FROM categories WHERE id = old.category_id)
  ${REFUSE_CHANGE};`;

export const VERSION_1 = `
CREATE TABLE profiles (
  id TEXT NOT NULL PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  built_in_name TEXT,
  currency TEXT NOT NULL CHECK (currency IN ('USD', 'TRY', 'EUR', 'GBP')),
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE categories (
  id TEXT NOT NULL PRIMARY KEY,
  profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
  name_key TEXT NOT NULL,
  built_in_name TEXT,
  color TEXT NOT NULL CHECK (length(color) = 7 AND color GLOB '#*'
    AND substr(color, 2) NOT GLOB '*[^0-9A-Fa-f]*'),
  is_default INTEGER NOT NULL CHECK (is_default IN (0, 1)),
  sort_order INTEGER NOT NULL,
  billing_months TEXT NOT NULL CHECK (json_type(billing_months) = 'array'),
  follows_recent INTEGER NOT NULL CHECK (follows_recent IN (0, 1)),
  dismissed TEXT NOT NULL CHECK (json_type(dismissed) = 'array'),
  UNIQUE (profile_id, name_key),
  UNIQUE (id, profile_id)
) STRICT;

CREATE TABLE bills (
  id TEXT NOT NULL PRIMARY KEY,
  profile_id TEXT NOT NULL,
  category_id TEXT NOT NULL,
  period ${PERIOD},
  amount_minor INTEGER NOT NULL CHECK (amount_minor BETWEEN 0 AND 999999999),
  note TEXT CHECK (length(note) <= 500),
  source TEXT NOT NULL CHECK (source IN ('manual', 'import')),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  ${IN_CATEGORY}
) STRICT;
CREATE INDEX bills_by_profile ON bills (profile_id, period, id);
CREATE INDEX bills_by_category ON bills (category_id, profile_id, period, id);

CREATE TABLE monthly_totals (
  category_id TEXT NOT NULL,
  period TEXT NOT NULL,
  total_minor INTEGER NOT NULL,
  bill_count INTEGER NOT NULL,
  PRIMARY KEY (category_id, period)
) STRICT, WITHOUT ROWID;
CREATE TRIGGER total_on_insert AFTER INSERT ON bills BEGIN ${ADD_TO_TOTAL} END;
CREATE TRIGGER total_on_delete AFTER DELETE ON bills BEGIN ${TAKE_FROM_TOTAL} END;
CREATE TRIGGER total_on_update AFTER UPDATE ON bills BEGIN ${TAKE_FROM_TOTAL} ${ADD_TO_TOTAL} END;

CREATE TABLE snapshots (
  id TEXT NOT NULL PRIMARY KEY,
  profile_id TEXT NOT NULL,
  category_id TEXT NOT NULL,
  period ${PERIOD},
  forecast_minor INTEGER NOT NULL CHECK (forecast_minor >= 0),
  confidence INTEGER NOT NULL CHECK (confidence BETWEEN 0 AND 100),
  method TEXT NOT NULL CHECK (method IN ('seasonal', 'weighted3', 'recent')),
  trend_pct REAL NOT NULL CHECK (trend_pct BETWEEN -20 AND 20),
  frozen INTEGER NOT NULL CHECK (frozen IN (0, 1)),
  created_at TEXT NOT NULL,
  UNIQUE (category_id, period),
  ${IN_CATEGORY}
) STRICT;
${FROZEN_GUARDS}

CREATE TABLE budgets (
  id TEXT NOT NULL PRIMARY KEY,
  profile_id TEXT NOT NULL REFERENCES profiles (id) ON DELETE CASCADE,
  category_id TEXT,
  limit_minor INTEGER NOT NULL CHECK (limit_minor BETWEEN 1 AND 999999999),
  ${IN_CATEGORY}
) STRICT;
CREATE UNIQUE INDEX one_budget_each ON budgets (profile_id, coalesce(category_id, ''));
`;

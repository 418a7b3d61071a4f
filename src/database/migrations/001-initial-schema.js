// Every statement must run on SQLite 3.9 (Android 7) and have no trailing semicolon.
export const initialSchema = [
  `CREATE TABLE categories (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (length(name) > 0),
    icon TEXT NOT NULL,
    built_in INTEGER NOT NULL CHECK (built_in IN (0, 1))
  )`,
  `CREATE TABLE modes (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (length(name) > 0),
    uses_laps INTEGER NOT NULL CHECK (uses_laps IN (0, 1)),
    built_in INTEGER NOT NULL CHECK (built_in IN (0, 1))
  )`,
  `CREATE TABLE roles (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (length(name) > 0),
    scope TEXT NOT NULL CHECK (scope IN ('event', 'team')),
    built_in INTEGER NOT NULL CHECK (built_in IN (0, 1))
  )`,
  `CREATE TABLE custom_fields (
    id TEXT PRIMARY KEY NOT NULL,
    label TEXT NOT NULL CHECK (length(label) > 0),
    type TEXT NOT NULL CHECK (type IN ('text', 'number', 'bool')),
    category_id TEXT REFERENCES categories (id)
  )`,
  `CREATE TABLE participants (
    id TEXT PRIMARY KEY NOT NULL,
    display_name TEXT NOT NULL CHECK (length(display_name) BETWEEN 1 AND 40),
    gamer_tag TEXT CHECK (length(gamer_tag) <= 30),
    contact_note TEXT
  )`,
  `CREATE TABLE teams (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL COLLATE NOCASE UNIQUE CHECK (length(name) BETWEEN 1 AND 40),
    color TEXT NOT NULL,
    tag TEXT CHECK (length(tag) <= 6)
  )`,
  `CREATE TABLE team_members (
    team_id TEXT NOT NULL REFERENCES teams (id) ON DELETE CASCADE,
    participant_id TEXT NOT NULL REFERENCES participants (id),
    role_id TEXT NOT NULL REFERENCES roles (id),
    member_index INTEGER NOT NULL,
    PRIMARY KEY (team_id, participant_id)
  )`,
  `CREATE TABLE events (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    category_id TEXT NOT NULL REFERENCES categories (id),
    mode_id TEXT NOT NULL REFERENCES modes (id),
    rounds INTEGER NOT NULL CHECK (rounds BETWEEN 1 AND 50),
    laps INTEGER NOT NULL CHECK (laps BETWEEN 0 AND 200),
    ranking_method TEXT NOT NULL CHECK (ranking_method IN ('totalTime', 'bestLap', 'totalScore')),
    starts_at TEXT NOT NULL,
    max_participants INTEGER CHECK (max_participants BETWEEN 2 AND 512),
    visibility TEXT NOT NULL CHECK (visibility IN ('private', 'public')),
    status TEXT NOT NULL CHECK (status IN ('draft', 'ready', 'live', 'finished', 'cancelled')),
    entrant_type TEXT NOT NULL CHECK (entrant_type IN ('participant', 'team')),
    notes TEXT CHECK (length(notes) <= 500),
    custom_values TEXT NOT NULL,
    current_round INTEGER NOT NULL CHECK (current_round BETWEEN 1 AND rounds),
    points_scheme TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    CHECK ((laps = 0) = (ranking_method = 'totalScore'))
  )`,
  `CREATE TABLE event_teams (
    event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    team_id TEXT NOT NULL REFERENCES teams (id),
    team_index INTEGER NOT NULL,
    PRIMARY KEY (event_id, team_id)
  )`,
  `CREATE TABLE event_participants (
    event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    participant_id TEXT NOT NULL REFERENCES participants (id),
    role_ids TEXT NOT NULL,
    team_id TEXT REFERENCES teams (id),
    invite_status TEXT NOT NULL CHECK (invite_status IN ('none', 'invited', 'confirmed')),
    roster_index INTEGER NOT NULL,
    PRIMARY KEY (event_id, participant_id)
  )`,
  `CREATE TABLE entrants (
    id TEXT PRIMARY KEY NOT NULL,
    event_id TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    participant_id TEXT REFERENCES participants (id),
    team_id TEXT REFERENCES teams (id),
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
    gamer_tag TEXT,
    tag TEXT,
    color TEXT NOT NULL,
    roster_index INTEGER NOT NULL,
    finish_status TEXT NOT NULL CHECK (finish_status IN ('classified', 'dnf', 'dns', 'dsq')),
    penalty_ms INTEGER NOT NULL CHECK (penalty_ms >= 0),
    penalty_reason TEXT,
    tie_break_index INTEGER CHECK (tie_break_index >= 0),
    manual_position INTEGER CHECK (manual_position >= 1),
    clock_started_at INTEGER,
    lap_started_at INTEGER,
    UNIQUE (event_id, id),
    CHECK (participant_id IS NULL OR team_id IS NULL)
  )`,
  `CREATE TABLE lap_times (
    id INTEGER PRIMARY KEY,
    event_id TEXT NOT NULL,
    entrant_id TEXT NOT NULL,
    round INTEGER NOT NULL CHECK (round BETWEEN 1 AND 50),
    lap INTEGER NOT NULL CHECK (lap BETWEEN 1 AND 200),
    ms INTEGER NOT NULL CHECK (ms BETWEEN 1 AND 5999998),
    is_invalid INTEGER NOT NULL CHECK (is_invalid IN (0, 1)),
    UNIQUE (entrant_id, round, lap),
    FOREIGN KEY (event_id, entrant_id) REFERENCES entrants (event_id, id) ON DELETE CASCADE
  )`,
  `CREATE TABLE scores (
    entrant_id TEXT NOT NULL REFERENCES entrants (id) ON DELETE CASCADE,
    round INTEGER NOT NULL CHECK (round BETWEEN 1 AND 50),
    score INTEGER NOT NULL CHECK (score BETWEEN -9999 AND 9999),
    PRIMARY KEY (entrant_id, round)
  )`,
  `CREATE TABLE results (
    event_id TEXT NOT NULL,
    entrant_id TEXT PRIMARY KEY NOT NULL,
    position INTEGER NOT NULL CHECK (position >= 1),
    total_ms INTEGER,
    best_lap_ms INTEGER,
    points INTEGER NOT NULL CHECK (points >= 0),
    medal TEXT CHECK (medal IN ('gold', 'silver', 'bronze')),
    UNIQUE (event_id, position),
    FOREIGN KEY (event_id, entrant_id) REFERENCES entrants (event_id, id) ON DELETE CASCADE
  )`,
  'CREATE INDEX team_members_by_participant ON team_members (participant_id)',
  'CREATE INDEX event_participants_by_participant ON event_participants (participant_id)',
  'CREATE INDEX entrants_by_participant ON entrants (participant_id)',
  `INSERT INTO categories (id, name, icon, built_in) VALUES
    ('racing', 'Racing', 'flag-checkered', 1),
    ('fps', 'FPS', 'crosshairs', 1),
    ('moba', 'MOBA', 'sword-cross', 1),
    ('strategy', 'Strategy', 'chess-knight', 1),
    ('fighting', 'Fighting', 'boxing-glove', 1),
    ('sports', 'Sports', 'soccer', 1),
    ('other', 'Other', 'gamepad-variant', 1)`,
  `INSERT INTO modes (id, name, uses_laps, built_in) VALUES
    ('qualifying', 'Qualifying', 1, 1),
    ('race', 'Race', 1, 1),
    ('custom', 'Custom', 0, 1)`,
  `INSERT INTO roles (id, name, scope, built_in) VALUES
    ('player', 'Player', 'event', 1),
    ('host', 'Host', 'event', 1),
    ('caster', 'Caster', 'event', 1),
    ('organizer', 'Organizer', 'event', 1),
    ('captain', 'Captain', 'team', 1),
    ('member', 'Member', 'team', 1),
    ('substitute', 'Substitute', 'team', 1)`,
];

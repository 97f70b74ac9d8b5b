// Columns that end in _at hold milliseconds since the epoch; those that end in _on, local dates.
export default [
  `CREATE TABLE photos (
    id TEXT PRIMARY KEY NOT NULL,
    file_name TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    upload_state TEXT NOT NULL CHECK (upload_state IN ('pending', 'uploaded', 'failed')),
    remote_path TEXT,
    failure_reason TEXT,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    next_attempt_at INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX photos_by_upload_state ON photos (upload_state, next_attempt_at)',
  'CREATE INDEX photos_by_file_name ON photos (file_name)',

  `CREATE TABLE photo_deletions (
    id TEXT PRIMARY KEY NOT NULL,
    file_name TEXT NOT NULL,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    next_attempt_at INTEGER NOT NULL DEFAULT 0
  )`,

  `CREATE TABLE shops (
    id TEXT PRIMARY KEY NOT NULL,
    owner_id TEXT NOT NULL,
    name TEXT NOT NULL,
    phone TEXT NOT NULL,
    email TEXT NOT NULL,
    address TEXT NOT NULL,
    tax_number TEXT NOT NULL,
    tax_label TEXT NOT NULL,
    accent_color TEXT NOT NULL,
    logo_photo_id TEXT REFERENCES photos,
    currency TEXT NOT NULL,
    tax_rate_pct REAL NOT NULL CHECK (tax_rate_pct >= 0),
    validity_days INTEGER NOT NULL CHECK (validity_days > 0),
    terms TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  )`,

  `CREATE TABLE rate_sets (
    id TEXT PRIMARY KEY NOT NULL,
    shop_id TEXT NOT NULL REFERENCES shops,
    version INTEGER NOT NULL,
    wheel_base_cents_by_band TEXT NOT NULL,
    section_surcharge_cents TEXT NOT NULL,
    stage_extra_cents INTEGER NOT NULL CHECK (stage_extra_cents >= 0),
    stripping_per_wheel_cents INTEGER NOT NULL CHECK (stripping_per_wheel_cents >= 0),
    part_per_sq_ft_cents INTEGER NOT NULL CHECK (part_per_sq_ft_cents >= 0),
    coat_multiplier REAL NOT NULL CHECK (coat_multiplier >= 0),
    blast_per_sq_ft_cents INTEGER NOT NULL CHECK (blast_per_sq_ft_cents >= 0),
    minimum_charge_cents INTEGER NOT NULL CHECK (minimum_charge_cents >= 0),
    minimum_per_quote INTEGER NOT NULL,
    margin_pct REAL NOT NULL CHECK (margin_pct BETWEEN 0 AND 300),
    created_at INTEGER NOT NULL
  )`,

  `CREATE TABLE customers (
    id TEXT PRIMARY KEY NOT NULL,
    shop_id TEXT NOT NULL REFERENCES shops,
    name TEXT NOT NULL,
    phone TEXT NOT NULL,
    email TEXT NOT NULL,
    tax_exempt INTEGER NOT NULL,
    archived INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    search_name TEXT NOT NULL,
    search_text TEXT NOT NULL,
    phone_key TEXT NOT NULL,
    email_key TEXT NOT NULL,
    notes TEXT NOT NULL
  )`,
  'CREATE INDEX customers_by_name ON customers (deleted, archived, search_name, id)',
  'CREATE INDEX customers_by_phone ON customers (phone_key)',
  'CREATE INDEX customers_by_email ON customers (email_key)',

  `CREATE TABLE price_list_items (
    id TEXT PRIMARY KEY NOT NULL,
    shop_id TEXT NOT NULL REFERENCES shops,
    description TEXT NOT NULL,
    unit TEXT NOT NULL,
    unit_price_cents INTEGER NOT NULL CHECK (unit_price_cents >= 0),
    default_qty REAL NOT NULL CHECK (default_qty > 0),
    deleted INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  )`,

  `CREATE TABLE saved_colors (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    hex TEXT,
    updated_at INTEGER NOT NULL
  )`,

  // quoted_at and quoted_on are the sent time and date, or those of creation for a draft.
  // number is not unique: two offline phones can both send a quote under one number.
  `CREATE TABLE quotes (
    id TEXT PRIMARY KEY NOT NULL,
    shop_id TEXT NOT NULL REFERENCES shops,
    number INTEGER NOT NULL,
    number_locked INTEGER NOT NULL,
    customer_id TEXT REFERENCES customers,
    rate_set_id TEXT NOT NULL REFERENCES rate_sets,
    status TEXT NOT NULL CHECK (status IN ('draft', 'sent', 'accepted')),
    deleted INTEGER NOT NULL,
    currency TEXT NOT NULL,
    tax_rate_pct REAL NOT NULL,
    tax_exempt INTEGER NOT NULL,
    adjustment_cents INTEGER NOT NULL,
    adjustment_pct REAL,
    deposit_cents INTEGER,
    deposit_pct REAL,
    subtotal_cents INTEGER NOT NULL,
    tax_cents INTEGER NOT NULL,
    total_cents INTEGER NOT NULL,
    line_count INTEGER NOT NULL,
    valid_until TEXT,
    sent_at INTEGER,
    sent_on TEXT,
    accepted_at INTEGER,
    last_shared_at INTEGER,
    created_at INTEGER NOT NULL,
    created_on TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    quoted_at INTEGER NOT NULL,
    quoted_on TEXT NOT NULL,
    content_id TEXT NOT NULL,
    conflict_source_number INTEGER,
    logo_photo_id TEXT REFERENCES photos,
    search_text TEXT NOT NULL,
    adjustment_note TEXT NOT NULL,
    note TEXT NOT NULL,
    snapshot TEXT
  )`,
  // These three indexes cover the list's filters and every sum, so none of those reads table rows.
  `CREATE INDEX quotes_by_date
    ON quotes (deleted, quoted_on, quoted_at, number, id, customer_id, search_text)`,
  `CREATE INDEX quotes_by_status
    ON quotes (deleted, status, quoted_on, quoted_at, number, id, currency, total_cents, customer_id, search_text)`,
  `CREATE INDEX quotes_by_customer
    ON quotes (customer_id, deleted, quoted_on, quoted_at, number, id, status, currency, total_cents)`,
  'CREATE INDEX quotes_by_number ON quotes (number, deleted)',
  "CREATE INDEX quotes_by_expiry ON quotes (valid_until, number, sent_on) WHERE status = 'sent'",
  'CREATE INDEX quotes_by_logo ON quotes (logo_photo_id)',

  `CREATE TABLE line_items (
    quote_id TEXT NOT NULL REFERENCES quotes,
    position INTEGER NOT NULL,
    id TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('wheel', 'part', 'fixed')),
    description TEXT NOT NULL,
    qty REAL NOT NULL CHECK (qty > 0),
    color TEXT,
    color_hex TEXT,
    diameter_in REAL,
    stripping INTEGER,
    stage_count INTEGER,
    length_in REAL,
    width_in REAL,
    area_sq_ft REAL,
    both_sides INTEGER,
    coats INTEGER,
    blast INTEGER,
    unit TEXT,
    unit_price_cents INTEGER,
    line_total_cents INTEGER NOT NULL,
    PRIMARY KEY (quote_id, id)
  ) WITHOUT ROWID`,

  `CREATE TABLE wheel_sections (
    quote_id TEXT NOT NULL,
    line_item_id TEXT NOT NULL,
    section TEXT NOT NULL CHECK (section IN ('spokes', 'lip', 'barrel', 'face')),
    position INTEGER NOT NULL,
    color TEXT,
    color_hex TEXT,
    stage INTEGER NOT NULL CHECK (stage BETWEEN 1 AND 4),
    stage_chosen INTEGER NOT NULL,
    detected INTEGER NOT NULL,
    confidence REAL,
    PRIMARY KEY (quote_id, line_item_id, section),
    FOREIGN KEY (quote_id, line_item_id) REFERENCES line_items ON DELETE CASCADE
  ) WITHOUT ROWID`,

  // A duplicate quote refers to the same photos as its original.
  `CREATE TABLE quote_photos (
    quote_id TEXT NOT NULL REFERENCES quotes,
    photo_id TEXT NOT NULL REFERENCES photos,
    line_item_id TEXT,
    position INTEGER NOT NULL,
    PRIMARY KEY (quote_id, photo_id),
    FOREIGN KEY (quote_id, line_item_id) REFERENCES line_items
  ) WITHOUT ROWID`,
  'CREATE INDEX quote_photos_by_photo ON quote_photos (photo_id)',

  'CREATE TABLE device_settings (key TEXT PRIMARY KEY NOT NULL, value INTEGER NOT NULL)',

  // revision is the last one seen on the server; change_id is set while a local change is unsent.
  `CREATE TABLE sync_states (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    revision INTEGER NOT NULL DEFAULT 0,
    change_id TEXT,
    base_content_id TEXT,
    change_history TEXT NOT NULL DEFAULT '[]',
    PRIMARY KEY (kind, id)
  )`,
  'CREATE INDEX sync_states_pending ON sync_states (kind, id) WHERE change_id IS NOT NULL',

  // Downloaded records wait here for the records that they refer to, or for a newer app.
  `CREATE TABLE incoming_records (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    revision INTEGER NOT NULL,
    change_id TEXT NOT NULL,
    schema_version INTEGER NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (kind, id)
  )`,
  'CREATE INDEX incoming_records_by_version ON incoming_records (schema_version, kind)',

  // The server may have lost these photos. They upload again once every change has been pushed.
  'CREATE TABLE photos_at_risk (id TEXT PRIMARY KEY NOT NULL REFERENCES photos ON DELETE CASCADE)',

  `CREATE TABLE sync_notices (
    quote_id TEXT NOT NULL REFERENCES quotes,
    kind TEXT NOT NULL CHECK (kind IN ('conflict_copy', 'renumbered')),
    source_number INTEGER NOT NULL,
    PRIMARY KEY (quote_id, kind)
  )`,
];

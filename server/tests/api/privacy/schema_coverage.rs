//! A new table or binary column fails these tests until it is classified.

use std::collections::BTreeSet;

use arnica_server::account::{ENCRYPTED_COLUMNS, EXPORT_SECTIONS, EncryptedColumn};

use crate::support::*;

/// Erased but not exported: sync counters, tombstones, and an index of codes that are exported.
const BOOKKEEPING_TABLES: &[&str] = &[
    "clamped_edits",
    "counter_codes",
    "deleted_profiles",
    "deletion_requests",
    "health_record_revisions",
    "one_time_codes",
];
/// Erased but not exported, and normally empty for a given user.
const TRANSIENT_TABLES: &[&str] = &["email_outbox", "password_attempts"];
const NON_PERSONAL_TABLES: &[&str] = &[
    "_sqlx_migrations",
    "advice",
    "blocked_periods",
    "media_deletions",
    "pharmacies",
    "pharmacy_open_windows",
    "pharmacy_search_prefixes",
    "products",
    "revoked_refresh_tokens",
    "rewards",
    "saved_replies",
    "services",
    "slot_templates",
    "slots",
    "stock_adjustments",
];
const HASH_COLUMNS: &[&str] = &[
    "_sqlx_migrations.checksum",
    "one_time_codes.code_hash",
    "password_attempts.email_hash",
    "revoked_refresh_tokens.token_hash",
    "sessions.refresh_token_hash",
];
/// Public text that is stored as bytes to be compared faster.
const INDEX_COLUMNS: &[&str] = &[
    "pharmacy_open_windows.timezone",
    "pharmacy_search_prefixes.prefix",
    "pharmacy_search_prefixes.sort_key",
    "products.search_text",
];

/// Returns the tables in which the erasure test must first find, then not find, its patient.
pub fn list_personal_tables() -> Vec<&'static str> {
    let exported_tables = EXPORT_SECTIONS.iter().map(|section| section.table);
    exported_tables.chain(BOOKKEEPING_TABLES.iter().copied()).collect()
}

#[track_caller]
fn assert_same_names(schema_names: Vec<String>, listed_names: Vec<impl Into<String>>) {
    let schema_names = BTreeSet::from_iter(schema_names);
    let listed_names = listed_names.into_iter().map(Into::into).collect();
    let differences: Vec<_> = schema_names.symmetric_difference(&listed_names).collect();
    assert!(differences.is_empty(), "not both in the schema and listed: {differences:?}");
}

#[tokio::test]
async fn every_table_is_exported_and_erased_or_listed_as_an_exception() {
    let app = TestApp::spawn().await;

    let listed_tables = [&list_personal_tables(), TRANSIENT_TABLES, NON_PERSONAL_TABLES].concat();

    assert_same_names(app.list_tables().await, listed_tables);
}

#[tokio::test]
async fn non_personal_tables_refer_to_no_user_or_profile() {
    let app = TestApp::spawn().await;
    let sql = "SELECT table_name FROM information_schema.referential_constraints
               WHERE constraint_schema = DATABASE()
                 AND referenced_table_name IN ('users', 'profiles')";

    for table in app.list_strings(sql).await {
        assert!(!NON_PERSONAL_TABLES.contains(&table.as_str()), "{table}");
    }
}

#[tokio::test]
async fn every_binary_column_is_rotated_or_listed_as_unencrypted() {
    let app = TestApp::spawn().await;
    let sql = "SELECT CONCAT(table_name, '.', column_name) FROM information_schema.columns
               WHERE table_schema = DATABASE()
                 AND (data_type = 'varbinary' OR data_type LIKE '%blob')";

    let encrypted_columns = ENCRYPTED_COLUMNS.iter().map(EncryptedColumn::get_label);
    let other_columns = HASH_COLUMNS.iter().chain(INDEX_COLUMNS).map(ToString::to_string);
    let listed_columns = encrypted_columns.chain(other_columns);

    assert_same_names(app.list_strings(sql).await, listed_columns.collect());
}

//! What an export holds. A test compares this list with the schema.

pub const IMAGE_TABLE: &str = "media_files";

/// One array of the export.
pub struct ExportSection {
    pub name: &'static str,
    pub table: &'static str,
    /// Columns of `query` that identify a row, by which it is paged.
    pub key_columns: &'static [&'static str],
    /// Selects the rows of one user, whose id is its only parameter.
    pub query: &'static str,
}

pub const EXPORT_SECTIONS: &[ExportSection] = &[
    ExportSection {
        name: "account",
        table: "users",
        key_columns: &["id"],
        query: "SELECT * FROM users WHERE id = ?",
    },
    ExportSection {
        name: "legalAcceptances",
        table: "legal_acceptances",
        key_columns: &["version", "document"],
        query: "SELECT * FROM legal_acceptances WHERE user_id = ?",
    },
    ExportSection {
        name: "sessions",
        table: "sessions",
        key_columns: &["id"],
        query: "SELECT * FROM sessions WHERE user_id = ?",
    },
    ExportSection {
        name: "profiles",
        table: "profiles",
        key_columns: &["id"],
        query: "SELECT * FROM profiles WHERE owner_id = ?",
    },
    ExportSection {
        name: "favouritePharmacies",
        table: "favourite_pharmacies",
        key_columns: &["pharmacy_id"],
        query: "SELECT t.*, pharmacies.name AS pharmacy_name FROM favourite_pharmacies t
                JOIN pharmacies ON pharmacies.id = t.pharmacy_id WHERE t.user_id = ?",
    },
    ExportSection {
        name: "prescriptions",
        table: "prescriptions",
        key_columns: &["id"],
        query: "SELECT t.*, pharmacies.name AS pharmacy_name FROM prescriptions t
                LEFT JOIN pharmacies ON pharmacies.id = t.pharmacy_id WHERE t.owner_id = ?",
    },
    ExportSection {
        name: "prescriptionPages",
        table: "prescription_pages",
        key_columns: &["prescription_id", "page_order"],
        query: "SELECT t.* FROM prescription_pages t
                JOIN prescriptions parent ON parent.id = t.prescription_id WHERE parent.owner_id = ?",
    },
    ExportSection {
        name: "healthRecords",
        table: "health_records",
        key_columns: &["id"],
        query: "SELECT * FROM health_records WHERE owner_id = ?",
    },
    ExportSection {
        name: "doseLogs",
        table: "dose_logs",
        key_columns: &["dose_date", "treatment_id", "dose_minute"],
        query: "SELECT * FROM dose_logs WHERE owner_id = ?",
    },
    ExportSection {
        name: "consents",
        table: "share_consents",
        key_columns: &["id"],
        query: "SELECT t.*, pharmacies.name AS pharmacy_name FROM share_consents t
                JOIN pharmacies ON pharmacies.id = t.pharmacy_id WHERE t.owner_id = ?",
    },
    ExportSection {
        name: "consentChanges",
        table: "consent_changes",
        key_columns: &["id"],
        query: "SELECT t.* FROM consent_changes t
                JOIN share_consents parent ON parent.id = t.consent_id WHERE parent.owner_id = ?",
    },
    ExportSection {
        name: "accessLog",
        table: "access_log",
        key_columns: &["id"],
        query: "SELECT t.*, pharmacies.name AS pharmacy_name,
                       CONCAT(first_name, ' ', UPPER(LEFT(last_name, 1)), '.') AS pharmacist_name
                FROM access_log t
                JOIN users ON users.id = t.pharmacist_id
                JOIN pharmacies ON pharmacies.id = t.pharmacy_id WHERE t.owner_id = ?",
    },
    ExportSection {
        name: "appointments",
        table: "appointments",
        key_columns: &["id"],
        query: "SELECT t.*, pharmacies.name AS pharmacy_name, services.name AS service_name,
                       starts_at, ends_at
                FROM appointments t
                JOIN slots ON slots.id = t.slot_id
                JOIN services ON services.id = slots.service_id
                JOIN pharmacies ON pharmacies.id = t.pharmacy_id WHERE t.owner_id = ?",
    },
    ExportSection {
        name: "threads",
        table: "threads",
        key_columns: &["id"],
        query: "SELECT t.*, pharmacies.name AS pharmacy_name FROM threads t
                JOIN pharmacies ON pharmacies.id = t.pharmacy_id WHERE t.patient_id = ?",
    },
    ExportSection {
        name: "messages",
        table: "messages",
        key_columns: &["thread_id", "sequence_number"],
        query: "SELECT t.* FROM messages t
                JOIN threads parent ON parent.id = t.thread_id WHERE parent.patient_id = ?",
    },
    ExportSection {
        name: "reservations",
        table: "reservations",
        key_columns: &["id"],
        query: "SELECT t.*, pharmacies.name AS pharmacy_name FROM reservations t
                JOIN pharmacies ON pharmacies.id = t.pharmacy_id WHERE t.user_id = ?",
    },
    ExportSection {
        name: "reservationLines",
        table: "reservation_lines",
        key_columns: &["reservation_id", "product_id"],
        query: "SELECT t.* FROM reservation_lines t
                JOIN reservations parent ON parent.id = t.reservation_id WHERE parent.user_id = ?",
    },
    ExportSection {
        name: "loyaltyAccounts",
        table: "loyalty_accounts",
        key_columns: &["id"],
        query: "SELECT t.*, pharmacies.name AS pharmacy_name FROM loyalty_accounts t
                JOIN pharmacies ON pharmacies.id = t.pharmacy_id WHERE t.user_id = ?",
    },
    ExportSection {
        name: "loyaltyEvents",
        table: "loyalty_events",
        key_columns: &["account_id", "id"],
        query: "SELECT t.* FROM loyalty_events t
                JOIN loyalty_accounts parent ON parent.id = t.account_id WHERE parent.user_id = ?",
    },
    ExportSection {
        name: "vouchers",
        table: "vouchers",
        key_columns: &["id"],
        query: "SELECT t.* FROM vouchers t
                JOIN loyalty_accounts parent ON parent.id = t.account_id WHERE parent.user_id = ?",
    },
    ExportSection {
        name: "notifications",
        table: "notifications",
        key_columns: &["id"],
        query: "SELECT * FROM notifications WHERE user_id = ?",
    },
    ExportSection {
        name: "mutedNotificationCategories",
        table: "muted_notification_categories",
        key_columns: &["category"],
        query: "SELECT * FROM muted_notification_categories WHERE user_id = ?",
    },
    ExportSection {
        name: "images",
        table: IMAGE_TABLE,
        key_columns: &["id"],
        query: "SELECT id, profile_id, created_at FROM media_files WHERE user_id = ?",
    },
];

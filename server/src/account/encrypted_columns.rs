//! The columns that an export decrypts and `keys rotate` re-encrypts.

/// A column whose ciphertexts are bound to the label `table.column` and to the row's `id`.
pub struct EncryptedColumn {
    pub table: &'static str,
    pub column: &'static str,
    pub is_json: bool,
}

pub const ENCRYPTED_COLUMNS: &[EncryptedColumn] = &[
    EncryptedColumn { table: "email_outbox", column: "content", is_json: true },
    EncryptedColumn { table: "health_records", column: "content", is_json: true },
    EncryptedColumn { table: "messages", column: "text", is_json: false },
    EncryptedColumn { table: "prescriptions", column: "note", is_json: false },
    EncryptedColumn { table: "prescriptions", column: "reject_reason", is_json: false },
    EncryptedColumn { table: "prescriptions", column: "title", is_json: false },
    EncryptedColumn { table: "reservations", column: "cancel_reason", is_json: false },
];

impl EncryptedColumn {
    pub fn get_label(&self) -> String {
        format!("{}.{}", self.table, self.column)
    }
}

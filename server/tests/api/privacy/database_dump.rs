//! Reads the schema and every row, without knowing any table.

use std::collections::BTreeSet;

use sqlx::AssertSqlSafe;

use crate::support::*;

pub fn encode_hex(text: &str) -> String {
    text.bytes().map(|byte| format!("{byte:02X}")).collect()
}

impl TestApp {
    pub async fn list_strings(&self, sql: &str) -> Vec<String> {
        let mut connection = self.state.database.acquire().await.unwrap();
        // MySQL gives the text columns of `information_schema` a binary collation.
        let query = sqlx::query_scalar::<_, Vec<u8>>(AssertSqlSafe(sql));
        let values = query.fetch_all(&mut *connection).await.unwrap();
        values.into_iter().map(|bytes| String::from_utf8(bytes).unwrap()).collect()
    }

    pub async fn list_tables(&self) -> Vec<String> {
        self.list_strings(
            "SELECT table_name FROM information_schema.tables WHERE table_schema = DATABASE()",
        )
        .await
    }

    /// Returns each row as its table's name followed by its values in hexadecimal.
    pub async fn dump_rows(&self) -> BTreeSet<String> {
        let mut rows = BTreeSet::new();
        for table in self.list_tables().await {
            let sql = format!(
                "SELECT CONCAT('HEX(`', column_name, '`)') FROM information_schema.columns
                 WHERE table_schema = DATABASE() AND table_name = '{table}'
                 ORDER BY ordinal_position"
            );
            let values = self.list_strings(&sql).await.join(", ");
            let sql = format!("SELECT CONCAT_WS(' ', '{table}', {values}) FROM {table}");
            rows.extend(self.list_strings(&sql).await);
        }
        rows
    }
}

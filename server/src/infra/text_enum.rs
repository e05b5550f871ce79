/// Implements `sqlx::Type` for an enum that `FromRow` reads. The derived implementation refuses
/// a column that is `NOT NULL` or a `VARCHAR`.
macro_rules! impl_text_type {
    ($name:ty) => {
        impl sqlx::Type<sqlx::MySql> for $name {
            fn type_info() -> sqlx::mysql::MySqlTypeInfo {
                <str as sqlx::Type<sqlx::MySql>>::type_info()
            }

            fn compatible(column_type: &sqlx::mysql::MySqlTypeInfo) -> bool {
                <str as sqlx::Type<sqlx::MySql>>::compatible(column_type)
            }
        }
    };
}

pub(crate) use impl_text_type;

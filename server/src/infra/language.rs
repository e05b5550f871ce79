use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::text_enum::impl_text_type;

/// The language of a user's emails and notifications.
#[derive(
    Clone,
    Copy,
    Debug,
    Default,
    Deserialize,
    Serialize,
    ToSchema,
    clap::ValueEnum,
    sqlx::Decode,
    sqlx::Encode,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum Language {
    #[default]
    En,
    Fr,
}

impl_text_type!(Language);

impl Language {
    pub fn select_text<T>(self, english: T, french: T) -> T {
        match self {
            Self::En => english,
            Self::Fr => french,
        }
    }

    /// Returns the BCP 47 tag.
    pub fn get_tag(self) -> &'static str {
        self.select_text("en", "fr")
    }
}

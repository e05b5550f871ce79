use serde::{Deserialize, Serialize};
use strum::{EnumIter, IntoEnumIterator};
use utoipa::ToSchema;

use crate::infra::search::normalize_search_text;
use crate::infra::text_enum::impl_text_type;

#[derive(
    Clone,
    Copy,
    Debug,
    Default,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Deserialize,
    EnumIter,
    Serialize,
    ToSchema,
    sqlx::Decode,
    sqlx::Encode,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum ProductCategory {
    SkinCare,
    ColdAndFlu,
    Vitamins,
    FirstAid,
    PainRelief,
    Digestion,
    Baby,
    OralCare,
    Hygiene,
    SunCare,
    #[default]
    Other,
}

impl_text_type!(ProductCategory);

impl ProductCategory {
    /// Matches an API value, or an English or French name.
    pub fn from_name(text: &str) -> Option<Self> {
        let name = normalize_search_text(&text.replace('_', " "));
        Self::iter().find(|category| category.list_names().contains(&name.as_str()))
    }

    fn list_names(self) -> &'static [&'static str] {
        match self {
            Self::SkinCare => &["skin care", "skincare", "soins de la peau", "dermocosmetique"],
            Self::ColdAndFlu => &["cold and flu", "cold & flu", "rhume et grippe", "rhume"],
            Self::Vitamins => &["vitamins", "supplements", "vitamines", "complements alimentaires"],
            Self::FirstAid => &["first aid", "premiers soins", "premiers secours"],
            Self::PainRelief => &["pain relief", "douleur", "douleurs"],
            Self::Digestion => &["digestion"],
            Self::Baby => &["baby", "bebe"],
            Self::OralCare => &["oral care", "dental", "bucco dentaire", "dentaire"],
            Self::Hygiene => &["hygiene"],
            Self::SunCare => &["sun care", "solaire", "solaires"],
            Self::Other => &["other", "autre", "autres"],
        }
    }
}

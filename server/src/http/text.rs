//! `deserialize_with` functions for text fields. They run before validation.

use serde::de::{DeserializeOwned, IntoDeserializer};
use serde::{Deserialize, Deserializer};

pub fn trim_text<'de, D: Deserializer<'de>>(deserializer: D) -> Result<String, D::Error> {
    Ok(String::deserialize(deserializer)?.trim().to_owned())
}

/// Blank text becomes `None`. The field also needs `#[serde(default)]`.
pub fn trim_optional_text<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<String>, D::Error> {
    let text = Option::<String>::deserialize(deserializer)?;
    Ok(text.map(|text| text.trim().to_owned()).filter(|text| !text.is_empty()))
}

/// Parses `a,b,c` into enum values. The field also needs `#[serde(default)]`.
pub fn split_commas<'de, D: Deserializer<'de>, T: DeserializeOwned>(
    deserializer: D,
) -> Result<Vec<T>, D::Error> {
    String::deserialize(deserializer)?
        .split(',')
        .map(|item| T::deserialize(item.trim().into_deserializer()))
        .collect()
}

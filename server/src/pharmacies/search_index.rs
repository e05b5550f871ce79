//! The words by which a pharmacy is found, and the table of their prefixes.

use std::collections::BTreeSet;

use sqlx::{MySqlConnection, QueryBuilder};
use uuid::Uuid;

use super::queries::{PharmacyRow, ROWS_PER_STATEMENT};
use crate::import::Change;
use crate::infra::search::normalize_search_text;

/// A searched word of another length reads the entries of a shorter prefix, and `LIKE` filters them.
const PREFIX_LENGTHS: [usize; 3] = [2, 4, 6];
const MAX_SORTED_NAME_LENGTH: usize = 80;
const SYNONYMS: [[&str; 2]; 2] = [["st", "saint"], ["ste", "sainte"]];
const UNIVERSAL_WORD: &str = "pharmacie";
/// Words that a large share of the network has, so that their prefixes narrow a search little.
const COMMON_WORDS: [&str; 4] = [UNIVERSAL_WORD, "saint", "des", "les"];

/// Returns lower-case ASCII words, which contain no `LIKE` wildcard.
pub fn split_words(text: &str) -> Vec<String> {
    normalize_search_text(text)
        .split(|character: char| !character.is_ascii_alphanumeric())
        .filter(|word| !word.is_empty())
        .map(str::to_owned)
        .collect()
}

/// Returns the words of `fields` and their synonyms, each after a space.
pub fn build_search_text(fields: &[&str]) -> String {
    let words = split_words(&fields.join(" "));
    let mut terms: BTreeSet<&str> = words.iter().map(String::as_str).collect();
    for synonyms in SYNONYMS {
        if synonyms.iter().any(|synonym| terms.contains(synonym)) {
            terms.extend(synonyms);
        }
    }
    terms.into_iter().flat_map(|term| [" ", term]).collect()
}

/// Returns a unique key whose byte order is the alphabetical order of names.
pub fn build_sort_key(name: &str, id: Uuid) -> String {
    let words = split_words(name).join(" ");
    // Two spaces sort a name before the longer names that start with it.
    format!("{words:.MAX_SORTED_NAME_LENGTH$}  {}", id.simple())
}

/// Returns the longest indexed prefix of a word from `split_words`.
pub fn find_prefix(word: &str) -> Option<&str> {
    list_prefixes(word).next_back()
}

pub fn is_selective(word: &str) -> bool {
    word.len() >= 3 && !COMMON_WORDS.iter().any(|common| common.starts_with(word))
}

/// `UNIVERSAL_WORD` matches so many rows that a scan by name fills a page as quickly as an index.
fn list_prefixes(word: &str) -> impl DoubleEndedIterator<Item = &str> {
    let prefixes = PREFIX_LENGTHS.into_iter().filter_map(|length| word.get(..length));
    prefixes.filter(|prefix| !UNIVERSAL_WORD.starts_with(prefix))
}

pub async fn update_prefixes(
    connection: &mut MySqlConnection,
    changes: &[Change<PharmacyRow>],
) -> sqlx::Result<()> {
    let previous = list_entries(changes.iter().filter_map(|change| change.previous.as_ref()));
    let current = list_entries(changes.iter().map(|change| &change.current));

    let removed: Vec<_> = previous.difference(&current).collect();
    for entries in removed.chunks(ROWS_PER_STATEMENT) {
        let mut query = QueryBuilder::new("DELETE FROM pharmacy_search_prefixes WHERE FALSE");
        for (prefix, sort_key, _) in entries {
            query.push(" OR prefix = ").push_bind(prefix);
            query.push(" AND sort_key = ").push_bind(sort_key);
        }
        query.build().persistent(false).execute(&mut *connection).await?;
    }

    let added: Vec<_> = current.difference(&previous).collect();
    for entries in added.chunks(ROWS_PER_STATEMENT) {
        QueryBuilder::new("INSERT INTO pharmacy_search_prefixes (prefix, sort_key, pharmacy_id) ")
            .push_values(entries, |mut values, (prefix, sort_key, pharmacy_id)| {
                values.push_bind(prefix).push_bind(sort_key).push_bind(pharmacy_id);
            })
            .build()
            .execute(&mut *connection)
            .await?;
    }
    Ok(())
}

/// Returns the `(prefix, sort_key, pharmacy_id)` entries of `rows`.
fn list_entries<'row>(
    rows: impl Iterator<Item = &'row PharmacyRow>,
) -> BTreeSet<(&'row str, &'row str, Uuid)> {
    let mut entries = BTreeSet::new();
    for row in rows {
        let prefixes = row.search_text.split_whitespace().flat_map(list_prefixes);
        entries.extend(prefixes.map(|prefix| (prefix, &*row.sort_key, row.id)));
    }
    entries
}

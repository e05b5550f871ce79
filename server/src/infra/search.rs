//! Text search: a `search_text` column holds normalised text, and a `LIKE` pattern matches it.

/// Removes the differences that a search ignores: case, accents, ligatures, hyphens, apostrophes
/// and repeated spaces.
pub fn normalize_search_text(text: &str) -> String {
    deunicode::deunicode(text)
        .to_lowercase()
        .replace(['-', '\'', '`'], " ")
        .split_whitespace()
        .collect::<Vec<_>>()
        .join(" ")
}

/// Builds a `LIKE` pattern that matches normalised text containing the words of `search` in order.
pub fn build_like_pattern(search: &str) -> String {
    let escaped =
        normalize_search_text(search).replace('\\', r"\\").replace('%', r"\%").replace('_', r"\_");
    format!("%{}%", escaped.replace(' ', "%"))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn normalization_folds_case_accents_ligatures_and_punctuation() {
        assert_eq!(normalize_search_text(" L’Étoile  du Sacré-Cœur "), "l etoile du sacre coeur");
    }

    #[test]
    fn normalization_drops_combining_accents() {
        assert_eq!(normalize_search_text("Le\u{301}a"), "lea");
    }

    #[test]
    fn pattern_escapes_like_wildcards() {
        assert_eq!(build_like_pattern(r"5% a_b \"), r"%5\%%a\_b%\\%");
    }
}

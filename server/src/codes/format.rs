/// Excludes the look-alike groups 0 O Q, 1 I L, 2 Z, 5 S, 6 G, 8 B and U V.
const ALPHABET: &[u8] = b"3479ACDEFHJKMNPRTWXY";
const CODE_LENGTH: usize = 8;

pub fn generate_code() -> String {
    (0..CODE_LENGTH).map(|_| char::from(ALPHABET[rand::random_range(0..ALPHABET.len())])).collect()
}

/// Removes whitespace and hyphens, and converts to upper case.
pub fn normalize_code(text: &str) -> String {
    text.replace(|character: char| character.is_whitespace() || character == '-', "").to_uppercase()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn generated_codes_have_no_look_alike_characters() {
        let characters: String = (0..500).map(|_| generate_code()).collect();

        assert!(!characters.contains(|character| "0OQ1IL2Z5S6G8BUV".contains(character)));
    }

    #[test]
    fn normalization_ignores_case_and_separators() {
        assert_eq!(normalize_code(" 7kp4\u{a0}m3-xd\n"), "7KP4M3XD");
    }
}

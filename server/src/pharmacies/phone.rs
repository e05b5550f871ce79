const SEPARATORS: [char; 5] = ['.', '-', '‑', '(', ')'];

/// Formats a French number as `04 65 71 10 12`. Any other keeps its groups of digits.
pub fn parse_phone(text: &str) -> Result<String, String> {
    let spaced = text.replace("(0)", " ").replace(SEPARATORS, " ");
    let groups: Vec<&str> = spaced.split_whitespace().collect();
    let compact = groups.concat();
    let digits = compact.strip_prefix('+').unwrap_or(&compact);
    if !(6..=15).contains(&digits.len()) || !digits.bytes().all(|byte| byte.is_ascii_digit()) {
        return Err("must be a phone number of 6 to 15 digits".to_owned());
    }
    let french_digits = ["+330", "+33", "0033", "33", "0"]
        .iter()
        .find_map(|prefix| compact.strip_prefix(prefix).filter(|rest| is_french_number(rest)));
    Ok(french_digits.map_or_else(|| groups.join(" "), format_french_number))
}

/// Restores the leading 0 that a spreadsheet drops from a French number.
pub fn restore_trunk_prefix(phone: String) -> String {
    let digits = phone.replace(' ', "");
    if is_french_number(&digits) { format_french_number(&digits) } else { phone }
}

/// `digits` is a number without its country code or leading 0.
fn is_french_number(digits: &str) -> bool {
    digits.len() == 9 && !digits.starts_with(['0', '+'])
}

fn format_french_number(digits: &str) -> String {
    let groups = [0..1, 1..3, 3..5, 5..7, 7..9].map(|range| &digits[range]);
    format!("0{}", groups.join(" "))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn spellings_of_a_french_number_give_one_format() {
        for text in ["0465711012", "04.65.71.10.12", "+33 (0)4 65 71 10 12", "33465711012"] {
            assert_eq!(parse_phone(text).unwrap(), "04 65 71 10 12");
        }
    }

    #[test]
    fn foreign_number_keeps_its_groups() {
        assert_eq!(parse_phone("+41 22-000 00 00").unwrap(), "+41 22 000 00 00");
    }

    #[test]
    fn text_that_is_not_a_number_is_refused() {
        for text in ["04", "3.34657E+10", "call us", "04 65 71 10 12 04 65 71 10 13"] {
            assert!(parse_phone(text).is_err(), "{text}");
        }
    }
}

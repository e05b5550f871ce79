//! Parsers for cells as people and spreadsheets write them. An error completes "the value …".

use unicode_normalization::UnicodeNormalization;

const SPREADSHEET_ERRORS: [&str; 7] =
    ["#N/A", "#REF!", "#DIV/0!", "#VALUE!", "#VALEUR!", "#NAME?", "#NOM?"];

/// Returns `text` on one line, with single spaces and composed accents.
pub fn parse_text(text: &str, max_length: usize) -> Result<String, String> {
    let text: String = text.split_whitespace().collect::<Vec<_>>().join(" ").nfc().collect();
    check_text(&text, max_length)?;
    Ok(text)
}

/// Returns `text` unchanged, unless a spreadsheet has rounded it to a form such as `3.40093E+12`.
pub fn parse_identifier(text: &str, max_length: usize) -> Result<String, String> {
    check_text(text, max_length)?;
    if text.to_uppercase().contains("E+") && parse_decimal(text).is_ok() {
        return Err("is in scientific notation; format the column as text".to_owned());
    }
    Ok(text.to_owned())
}

/// Accepts a decimal point or a decimal comma, and no thousands separator.
pub fn parse_decimal(text: &str) -> Result<f64, String> {
    let number = text.replace(',', ".").replace('−', "-").parse::<f64>().ok();
    Ok(number
        .filter(|number| number.is_finite())
        .ok_or("must be a number, such as 4.83 or 4,83")?)
}

pub fn parse_boolean(text: &str) -> Result<bool, String> {
    match text.to_lowercase().as_str() {
        "true" | "yes" | "y" | "vrai" | "oui" | "o" | "1" => Ok(true),
        "false" | "no" | "n" | "faux" | "non" | "0" => Ok(false),
        _ => Err("must be true or false, yes or no, oui or non, or 1 or 0".to_owned()),
    }
}

fn check_text(text: &str, max_length: usize) -> Result<(), String> {
    if text.chars().count() > max_length {
        Err(format!("must have at most {max_length} characters"))
    } else if text.contains(char::is_control) {
        Err("must not contain control characters".to_owned())
    } else if SPREADSHEET_ERRORS.contains(&text) {
        Err("is the error of a spreadsheet formula".to_owned())
    } else {
        Ok(())
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn text_gets_single_spaces_and_composed_accents() {
        assert_eq!(parse_text("E\u{301}toile\n du\u{a0}Nord", 20).unwrap(), "Étoile du Nord");
    }

    #[test]
    fn text_that_is_too_long_a_formula_error_or_a_control_sequence_is_refused() {
        for text in ["Bellecour", "#REF!", "\u{1b}[31m"] {
            assert!(parse_text(text, 8).is_err(), "{text:?}");
        }
    }

    #[test]
    fn identifier_in_scientific_notation_is_refused() {
        assert!(parse_identifier("7,50009E+08", 64).is_err());
    }
}

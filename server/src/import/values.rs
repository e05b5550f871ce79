//! Parsers for cells as people and spreadsheets write them. An error completes "the value …".

const SPREADSHEET_ERRORS: [&str; 7] =
    ["#N/A", "#REF!", "#DIV/0!", "#VALUE!", "#VALEUR!", "#NAME?", "#NOM?"];

/// Returns `text` on one line, with single spaces.
pub fn parse_text(text: &str, max_length: usize) -> Result<String, String> {
    let text = text.split_whitespace().collect::<Vec<_>>().join(" ");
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
    } else if SPREADSHEET_ERRORS.contains(&text) {
        Err("is the error of a spreadsheet formula".to_owned())
    } else {
        Ok(())
    }
}

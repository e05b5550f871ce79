use crate::products::models::{MAX_PRICE_CENTS, MAX_STOCK};

const GROUP_SEPARATORS: [char; 5] = [' ', '\u{a0}', '\u{202f}', ',', '.'];

pub fn parse_price_cents(text: &str) -> Result<i32, String> {
    let cents = parse_hundredths(text.trim_end_matches("EUR").trim_matches('€').trim());
    cents.filter(|cents| (1..=MAX_PRICE_CENTS).contains(cents)).ok_or_else(|| {
        let max_euros = MAX_PRICE_CENTS / 100;
        format!("must be 0.01 to {max_euros} euros with at most 2 decimals, such as 6.90 or 6,90")
    })
}

pub fn parse_unit_count(text: &str) -> Result<i32, String> {
    parse_hundredths(text)
        .filter(|hundredths| hundredths % 100 == 0)
        .map(|hundredths| hundredths / 100)
        .filter(|count| *count <= MAX_STOCK)
        .ok_or_else(|| format!("must be a whole number from 0 to {MAX_STOCK}, such as 1200"))
}

/// Refuses `1,234` and `1.234`, in which the separator may be decimal or may group thousands.
fn parse_hundredths(text: &str) -> Option<i32> {
    let (integer, fraction) = text.rsplit_once([',', '.']).unwrap_or((text, ""));
    let groups: Vec<&str> = integer.split(GROUP_SEPARATORS).collect();
    let digits = format!("{}{fraction:0<2}", groups.concat());
    let is_valid = fraction.len() <= 2
        && text.contains(|character: char| character.is_ascii_digit())
        && groups[1..].iter().all(|group| group.len() == 3)
        && digits.bytes().all(|byte| byte.is_ascii_digit());
    digits.parse().ok().filter(|_| is_valid)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn price_is_exact_in_french_and_english_notation() {
        let cases = [
            ("19,99", 1999),
            ("23.8", 2380),
            ("€7", 700),
            ("1 234,50 €", 123_450),
            ("1,234.50", 123_450),
        ];

        for (text, expected_cents) in cases {
            assert_eq!(parse_price_cents(text), Ok(expected_cents), "{text}");
        }
    }

    #[test]
    fn ambiguous_or_out_of_range_price_is_refused() {
        for text in ["1,234", "-5", "0", "12 50", "1e3", "$5", "€", "10000.01", "99999999999"] {
            assert!(parse_price_cents(text).is_err(), "{text}");
        }
    }

    #[test]
    fn unit_count_must_be_whole() {
        assert_eq!(parse_unit_count("12.0"), Ok(12));
        assert!(parse_unit_count("12,5").is_err());
    }
}

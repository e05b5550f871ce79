//! What a French file may leave out: the time zone, and the leading zeros that a spreadsheet drops.

use crate::import::RowReader;
use crate::pharmacies::geography::{BoundingBox, Position};
use crate::pharmacies::phone::restore_trunk_prefix;
use crate::pharmacies::queries::PharmacyRow;

const TIMEZONE: &str = "Europe/Paris";
const METROPOLITAN_BOUNDS: BoundingBox = BoundingBox { lat: 41.3..=51.2, lng: -5.2..=9.6 };
/// The departments 01 to 09. Without its 0, their postcode looks like a Belgian or Swiss one.
const DEPARTMENT_BOUNDS: [BoundingBox; 9] = [
    BoundingBox { lat: 45.6..=46.6, lng: 4.7..=6.2 },
    BoundingBox { lat: 48.8..=50.1, lng: 2.9..=4.3 },
    BoundingBox { lat: 45.9..=46.9, lng: 2.2..=4.1 },
    BoundingBox { lat: 43.6..=44.7, lng: 5.4..=7.0 },
    BoundingBox { lat: 44.1..=45.2, lng: 5.4..=7.1 },
    BoundingBox { lat: 43.4..=44.4, lng: 6.6..=7.8 },
    BoundingBox { lat: 44.2..=45.4, lng: 3.8..=4.9 },
    BoundingBox { lat: 49.2..=50.2, lng: 4.0..=5.4 },
    BoundingBox { lat: 42.5..=43.4, lng: 0.8..=2.2 },
];

pub fn apply_national_defaults(reader: &mut RowReader, row: &mut PharmacyRow) {
    let postcode = row.postcode.replace(' ', "").parse::<usize>().ok();
    if let Some(postcode) = postcode.filter(|postcode| is_metropolitan(*postcode, row)) {
        if row.timezone.is_empty() {
            row.timezone = TIMEZONE.to_owned();
        }
        if row.timezone == TIMEZONE {
            row.postcode = format!("{postcode:05}");
        }
    }
    let is_overseas_department = matches!(postcode, Some(97_100..=97_699));
    if row.timezone == TIMEZONE || is_overseas_department {
        row.phone = row.phone.take().map(restore_trunk_prefix);
    }
    if row.timezone.is_empty() {
        let PharmacyRow { postcode, city, lat, lng, .. } = row;
        let location = format!("{postcode} {city}, lat {lat}, lng {lng}");
        reader
            .add_error("timezone", format!("is required outside metropolitan France ({location})"));
    }
}

fn is_metropolitan(postcode: usize, row: &PharmacyRow) -> bool {
    let position = Position { lat: row.lat, lng: row.lng };
    match postcode {
        1_000..=9_999 if !row.postcode.starts_with('0') => {
            let has_foreign_phone = row.phone.as_ref().is_some_and(|phone| phone.starts_with('+'));
            !has_foreign_phone && DEPARTMENT_BOUNDS[postcode / 1_000 - 1].contains(position)
        }
        // 98000 is Monaco, which shares France's postcodes and its clock.
        1_000..=95_999 | 98_000 => METROPOLITAN_BOUNDS.contains(position),
        _ => false,
    }
}

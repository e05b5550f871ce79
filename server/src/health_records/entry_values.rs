//! The plausible values of each kind of health entry. They catch typing errors and have no
//! medical meaning.

use std::ops::RangeInclusive;

use serde::{Deserialize, Serialize};
use strum::IntoEnumIterator;
use utoipa::ToSchema;

#[derive(Clone, Copy, PartialEq, Deserialize, Serialize, ToSchema)]
#[schema(description = describe_ranges())]
#[serde(rename_all = "snake_case")]
pub enum HealthEntryKind {
    Weight,
    Height,
    BloodPressure,
    HeartRate,
    BloodGlucose,
    Temperature,
    PeakFlow,
    Vaccination,
    Note,
}

impl HealthEntryKind {
    pub fn validate_value(self, value: &str) -> garde::Result {
        let quantity = match self {
            Self::Weight => Quantity::Weight,
            Self::Height => Quantity::Height,
            Self::HeartRate => Quantity::HeartRate,
            Self::BloodGlucose => Quantity::BloodGlucose,
            Self::Temperature => Quantity::Temperature,
            Self::PeakFlow => Quantity::PeakFlow,
            Self::BloodPressure => return validate_blood_pressure(value),
            Self::Vaccination | Self::Note => return Ok(()),
        };
        quantity.parse_number(value)?;
        Ok(())
    }
}

/// One number of an entry's value.
#[derive(Clone, Copy, strum::Display, strum::EnumIter)]
#[strum(serialize_all = "snake_case")]
enum Quantity {
    Weight,
    Height,
    Systolic,
    Diastolic,
    HeartRate,
    BloodGlucose,
    Temperature,
    PeakFlow,
}

impl Quantity {
    fn get_range_and_unit(self) -> (RangeInclusive<f64>, &'static str) {
        match self {
            Self::Weight => (0.3..=500.0, "kg"),
            Self::Height => (20.0..=260.0, "cm"),
            Self::Systolic => (40.0..=300.0, "mmHg (systolic)"),
            Self::Diastolic => (20.0..=200.0, "mmHg (diastolic)"),
            Self::HeartRate => (20.0..=300.0, "bpm"),
            Self::BloodGlucose => (10.0..=1000.0, "mg/dL"),
            Self::Temperature => (30.0..=45.0, "°C"),
            Self::PeakFlow => (30.0..=1000.0, "L/min"),
        }
    }

    fn format_range(self) -> String {
        let (range, unit) = self.get_range_and_unit();
        format!("{} to {} {unit}", range.start(), range.end())
    }

    fn parse_number(self, text: &str) -> Result<f64, garde::Error> {
        let (range, _) = self.get_range_and_unit();
        let number = text.trim().replace(',', ".").parse().ok();
        number.filter(|number| range.contains(number)).ok_or_else(|| {
            garde::Error::new(format!("must be a number from {}", self.format_range()))
        })
    }
}

/// A test of the app compares its own ranges with this text in `openapi.json`.
fn describe_ranges() -> String {
    let lines =
        Quantity::iter().map(|quantity| format!("\n- {quantity}: {}", quantity.format_range()));
    format!("The accepted numbers are:\n{}", String::from_iter(lines))
}

fn validate_blood_pressure(value: &str) -> garde::Result {
    let (systolic, diastolic) = value
        .split_once('/')
        .ok_or_else(|| garde::Error::new("must have the form systolic/diastolic"))?;
    if Quantity::Systolic.parse_number(systolic)? <= Quantity::Diastolic.parse_number(diastolic)? {
        return Err(garde::Error::new("systolic must exceed diastolic"));
    }
    Ok(())
}

//! The plausible values of each kind of health entry. They catch typing errors and have no
//! medical meaning.

use std::ops::RangeInclusive;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, PartialEq, Deserialize, Serialize, ToSchema)]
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
        let (range, unit) = match self {
            Self::Weight => (0.3..=500.0, "kg"),
            Self::Height => (20.0..=260.0, "cm"),
            Self::HeartRate => (20.0..=300.0, "bpm"),
            Self::BloodGlucose => (10.0..=1000.0, "mg/dL"),
            Self::Temperature => (30.0..=45.0, "°C"),
            Self::PeakFlow => (30.0..=1000.0, "L/min"),
            Self::BloodPressure => return validate_blood_pressure(value),
            Self::Vaccination | Self::Note => return Ok(()),
        };
        parse_number(value, range, unit)?;
        Ok(())
    }
}

fn validate_blood_pressure(value: &str) -> garde::Result {
    let (systolic, diastolic) = value
        .split_once('/')
        .ok_or_else(|| garde::Error::new("must have the form systolic/diastolic"))?;
    let systolic = parse_number(systolic, 40.0..=300.0, "mmHg (systolic)")?;
    let diastolic = parse_number(diastolic, 20.0..=200.0, "mmHg (diastolic)")?;
    if systolic <= diastolic {
        return Err(garde::Error::new("systolic must exceed diastolic"));
    }
    Ok(())
}

fn parse_number(text: &str, range: RangeInclusive<f64>, unit: &str) -> Result<f64, garde::Error> {
    let number = text.trim().replace(',', ".").parse().ok();
    number.filter(|number| range.contains(number)).ok_or_else(|| {
        let (min, max) = (range.start(), range.end());
        garde::Error::new(format!("must be a number from {min} to {max} {unit}"))
    })
}

use std::ops::RangeInclusive;

/// Slightly under the true 111,195 m, so that a bounding box errs on the large side.
const METERS_PER_DEGREE: f64 = 111_000.0;

#[derive(Clone, Copy)]
pub struct Position {
    pub lat: f64,
    pub lng: f64,
}

pub struct BoundingBox {
    pub lat: RangeInclusive<f64>,
    pub lng: RangeInclusive<f64>,
}

impl BoundingBox {
    /// Returns a box that contains every point within `radius_meters` of `center`.
    pub fn from_circle(center: Position, radius_meters: u32) -> Self {
        let lat_margin = f64::from(radius_meters) / METERS_PER_DEGREE;
        let highest_lat = (center.lat.abs() + lat_margin).min(90.0);
        let lng_margin = lat_margin / highest_lat.to_radians().cos();
        let wraps_around = center.lng.abs() + lng_margin > 180.0;
        Self {
            lat: center.lat - lat_margin..=center.lat + lat_margin,
            lng: if wraps_around {
                -180.0..=180.0
            } else {
                center.lng - lng_margin..=center.lng + lng_margin
            },
        }
    }

    pub fn contains(&self, position: Position) -> bool {
        self.lat.contains(&position.lat) && self.lng.contains(&position.lng)
    }
}

pub fn check_latitude(degrees: f64) -> Result<f64, String> {
    check_degrees(degrees, 90.0)
}

pub fn check_longitude(degrees: f64) -> Result<f64, String> {
    // `ST_Distance_Sphere` refuses -180, which is the same meridian as 180.
    check_degrees(if degrees == -180.0 { 180.0 } else { degrees }, 180.0)
}

fn check_degrees(degrees: f64, limit: f64) -> Result<f64, String> {
    (degrees.abs() <= limit)
        .then_some(degrees)
        .ok_or_else(|| format!("must be between -{limit} and {limit} degrees"))
}

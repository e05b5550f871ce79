//! 2027-01-11 is a Monday.

use serde_json::{Value, from_value, json};
use uuid::Uuid;

use super::OpeningState::{Closed, Open, Unknown};
use super::*;

fn build_schedule(rows: &[(u8, &str, &str)]) -> Schedule {
    let build_row = |(weekday, opens, closes): &(u8, &str, &str)| {
        from_value(json!({ "weekday": weekday, "opens": opens, "closes": closes })).unwrap()
    };
    Schedule {
        timezone: Tz::Europe__Paris,
        week: rows.iter().map(build_row).collect(),
        exceptions: vec![],
    }
}

fn add_exception(schedule: &mut Schedule, start_date: &str, end_date: &str, intervals: Value) {
    schedule.exceptions.push(OpeningException {
        id: Uuid::nil(),
        start_date: start_date.parse().unwrap(),
        end_date: end_date.parse().unwrap(),
        label: None,
        intervals: from_value(intervals).unwrap(),
    });
}

fn get_status(schedule: &Schedule, instant: &str) -> OpeningStatus {
    schedule.get_status(instant.parse().unwrap())
}

#[track_caller]
fn assert_status(
    status: OpeningStatus,
    expected_state: OpeningState,
    expected_change: Option<&str>,
) {
    let next_change = status.next_change_at.map(|time| time.to_rfc3339());
    assert_eq!((status.state, next_change.as_deref()), (expected_state, expected_change));
}

#[test]
fn overnight_interval_runs_into_the_next_day_only() {
    let schedule = build_schedule(&[(0, "20:00", "02:00")]);

    assert_eq!(get_status(&schedule, "2027-01-10T01:00:00+01:00").state, Closed);
    assert_eq!(get_status(&schedule, "2027-01-10T20:00:00+01:00").state, Open);
    assert_eq!(get_status(&schedule, "2027-01-11T01:00:00+01:00").state, Open);
    assert_eq!(get_status(&schedule, "2027-01-11T02:00:00+01:00").state, Closed);
}

#[test]
fn intervals_that_meet_at_midnight_close_once() {
    let schedule = build_schedule(&[(1, "09:00", "24:00"), (2, "00:00", "03:00")]);

    let status = get_status(&schedule, "2027-01-11T23:50:00+01:00");

    assert_status(status, Open, Some("2027-01-12T03:00:00+01:00"));
}

#[test]
fn next_opening_can_be_a_week_away() {
    let status = get_status(&build_schedule(&[(1, "08:30", "12:00")]), "2027-01-11T12:00:00+01:00");

    assert_eq!(status.next_change_in_days, Some(7));
    assert_status(status, Closed, Some("2027-01-18T08:30:00+01:00"));
}

#[test]
fn no_rows_is_unknown() {
    assert_status(get_status(&build_schedule(&[]), "2027-01-11T12:00:00Z"), Unknown, None);
}

#[test]
fn always_open_has_no_next_change() {
    let rows: Vec<_> = (0..7).map(|weekday| (weekday, "00:00", "24:00")).collect();

    assert_status(get_status(&build_schedule(&rows), "2027-01-11T12:00:00Z"), Open, None);
}

#[test]
fn status_is_valid_until_the_next_change_or_midnight() {
    let schedule = build_schedule(&[(1, "09:00", "19:00")]);
    let get_valid_until = |instant| get_status(&schedule, instant).valid_until.to_rfc3339();

    assert_eq!(get_valid_until("2027-01-11T12:00:00Z"), "2027-01-11T18:00:00+00:00");
    assert_eq!(get_valid_until("2027-01-11T20:00:00Z"), "2027-01-11T23:00:00+00:00");
}

#[test]
fn hours_are_in_the_time_zone_of_the_pharmacy() {
    let schedule =
        Schedule { timezone: Tz::Indian__Reunion, ..build_schedule(&[(1, "08:00", "09:00")]) };

    let status = get_status(&schedule, "2027-01-11T04:00:00Z");

    assert_status(status, Open, Some("2027-01-11T09:00:00+04:00"));
}

#[test]
fn skipped_closing_time_becomes_the_clock_change() {
    let status = get_status(&build_schedule(&[(6, "20:00", "02:30")]), "2027-03-28T01:30:00+01:00");

    assert_status(status, Open, Some("2027-03-28T03:00:00+02:00"));
}

#[test]
fn repeated_closing_time_is_never_in_the_past() {
    let status = get_status(&build_schedule(&[(6, "20:00", "02:30")]), "2027-10-31T02:10:00+01:00");

    assert_status(status, Open, Some("2027-10-31T02:30:00+01:00"));
}

#[test]
fn closure_postpones_the_next_opening() {
    let mut schedule = build_schedule(&[(1, "09:00", "19:00")]);
    add_exception(&mut schedule, "2027-01-11", "2027-02-01", json!([]));

    let status = get_status(&schedule, "2027-01-11T12:00:00+01:00");

    assert_status(status, Closed, Some("2027-02-08T09:00:00+01:00"));
}

#[test]
fn on_duty_night_opens_a_pharmacy_without_weekly_hours() {
    let mut schedule = build_schedule(&[]);
    let intervals = json!([{ "opens": "20:00", "closes": "08:00" }]);
    add_exception(&mut schedule, "2027-01-10", "2027-01-10", intervals);

    let status = get_status(&schedule, "2027-01-11T03:00:00+01:00");

    assert_status(status, Open, Some("2027-01-11T08:00:00+01:00"));
}

#[test]
fn periods_of_a_date_join_overlapping_intervals() {
    let schedule = build_schedule(&[(1, "11:00", "13:00"), (1, "09:00", "12:00")]);
    let build_time = |hour| schedule.timezone.with_ymd_and_hms(2027, 1, 11, hour, 0, 0).unwrap();

    let periods = schedule.list_open_periods("2027-01-11".parse().unwrap()).unwrap();

    assert_eq!(periods.len(), 1);
    assert_eq!(periods[0], build_time(9)..build_time(13));
}

#[test]
fn periods_distinguish_a_closed_day_from_missing_hours() {
    let tuesday = "2027-01-12".parse().unwrap();

    assert_eq!(build_schedule(&[(1, "09:00", "12:00")]).list_open_periods(tuesday), Some(vec![]));
    assert_eq!(build_schedule(&[]).list_open_periods(tuesday), None);
}

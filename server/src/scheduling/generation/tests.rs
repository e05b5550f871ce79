use serde_json::json;

use super::*;

fn build_rule(date: &str, opens: &str, closes: &str) -> TemplateRule {
    serde_json::from_value(json!({
        "weekdays": [0, 1, 2, 3, 4, 5, 6],
        "intervals": [{ "opens": opens, "closes": closes }],
        "capacity": 1,
        "startDate": date,
        "endDate": date,
    }))
    .unwrap()
}

/// Returns the UTC start times of one-hour slots at a pharmacy in Paris.
fn list_utc_starts(rules: &[TemplateRule]) -> Vec<String> {
    let planner = SlotPlanner {
        schedule: &Schedule::without_hours(chrono_tz::Europe::Paris),
        blocked_periods: Vec::new(),
        after: add_minutes(rules[0].start_date, 0).and_utc() - TimeDelta::days(1),
    };
    let slots = planner.plan_slots(rules, 60);
    slots.iter().map(|slot| slot.period.start.format("%H:%M").to_string()).collect()
}

#[test]
fn wall_clock_time_is_kept_across_the_clock_change() {
    assert_eq!(list_utc_starts(&[build_rule("2027-03-26", "09:00", "10:00")]), ["08:00"]);
    assert_eq!(list_utc_starts(&[build_rule("2027-03-29", "09:00", "10:00")]), ["07:00"]);
}

#[test]
fn nonexistent_local_time_is_skipped() {
    assert_eq!(list_utc_starts(&[build_rule("2027-03-28", "02:30", "04:30")]), ["01:30"]);
}

#[test]
fn repeated_local_time_uses_its_first_occurrence() {
    assert_eq!(list_utc_starts(&[build_rule("2027-10-31", "02:00", "03:00")]), ["00:00"]);
}

#[test]
fn remainder_shorter_than_the_duration_gives_no_slot() {
    assert_eq!(list_utc_starts(&[build_rule("2027-01-12", "09:00", "10:59")]), ["08:00"]);
}

#[test]
fn overlapping_templates_give_disjoint_slots() {
    let rules =
        [build_rule("2027-01-12", "09:00", "10:00"), build_rule("2027-01-12", "09:30", "11:30")];

    assert_eq!(list_utc_starts(&rules), ["08:00", "09:30"]);
}

#[test]
fn template_without_an_end_covers_eight_weeks_of_its_weekdays() {
    let rule = build_rule("2027-01-12", "09:00", "10:00");

    let starts = list_utc_starts(&[TemplateRule { weekdays: vec![3], end_date: None, ..rule }]);

    assert_eq!(starts.len(), 8);
}

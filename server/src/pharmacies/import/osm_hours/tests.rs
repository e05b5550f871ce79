use super::*;

fn list_rows(text: &str) -> Vec<String> {
    let format_row = |hours: OpeningHours| {
        format!("{} {}-{}", hours.weekday, String::from(hours.opens), String::from(hours.closes))
    };
    parse_week(text).unwrap().week.into_iter().map(format_row).collect()
}

#[test]
fn weekday_range_wraps_around_the_week() {
    assert_eq!(list_rows("Sa-Mo 09:00-12:00"), ["0 09:00-12:00", "1 09:00-12:00", "6 09:00-12:00"]);
}

#[test]
fn rule_after_a_semicolon_replaces_its_days() {
    assert_eq!(list_rows("Mo-Tu 09:00-19:00; Tu 14:00-18:00"), ["1 09:00-19:00", "2 14:00-18:00"]);
}

#[test]
fn rule_after_a_comma_adds_to_its_days() {
    for text in ["Mo 09:00-12:00, Mo 14:00-18:00", "Mo 09:00-12:00,Mo 14:00-18:00"] {
        assert_eq!(list_rows(text), ["1 09:00-12:00", "1 14:00-18:00"]);
    }
}

#[test]
fn rule_without_days_keeps_earlier_intervals() {
    assert_eq!(
        list_rows("Mo 09:00-12:00; 14:00-18:00; Tu-Su off"),
        ["1 09:00-12:00", "1 14:00-18:00"]
    );
}

#[test]
fn spaces_in_a_list_of_days_do_not_start_a_rule() {
    for days in ["Mo, Tu", "Mo , Tu", "Mo - Tu", "mo, tu"] {
        assert_eq!(list_rows(&format!("{days} 09:00-12:00")), ["1 09:00-12:00", "2 09:00-12:00"]);
    }
}

#[test]
fn closed_span_splits_an_interval() {
    assert_eq!(list_rows("Mo 09:00-19:00; Mo 12:00-14:00 off"), ["1 09:00-12:00", "1 14:00-19:00"]);
}

#[test]
fn overnight_interval_stays_on_its_first_day() {
    assert_eq!(list_rows("Su 20:00-02:00"), ["0 20:00-02:00"]);
}

#[test]
fn later_rule_cuts_the_previous_night_at_midnight() {
    assert_eq!(list_rows("Fr 20:00-02:00; Sa 09:00-12:00"), ["5 20:00-24:00", "6 09:00-12:00"]);
}

#[test]
fn interval_of_24_hours_is_split_at_midnight() {
    assert_eq!(list_rows("Sa 08:00-08:00"), ["0 00:00-08:00", "6 08:00-24:00"]);
}

#[test]
fn part_that_is_not_weekly_is_reported() {
    for text in [
        "Mo 09:00-12:00; PH off",
        "Mo 09:00-12:00; Aug Mo 10:00-11:00",
        "Mo 09:00-12:00; Sa[1] 10:00-11:00",
        "Mo 09:00-12:00; week 01-10 Tu 10:00-11:00",
        "Mo 09:00-12:00; Tu sunrise-sunset",
        "Mo 09:00-12:00+",
        "Mo 09:00-12:00 \"ring the bell\"",
        "Mo,PH 09:00-12:00",
        "Sep-Jun Mo 09:00-12:00",
    ] {
        assert_eq!(list_rows(text), ["1 09:00-12:00"], "{text}");
        assert_eq!(parse_week(text).unwrap().warnings.len(), 1, "{text}");
    }
}

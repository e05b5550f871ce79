//! Reduces OpenStreetMap's `opening_hours` syntax to a weekly table.

use std::ops::{Range, RangeInclusive};

use chrono::Weekday;
use opening_hours_syntax::rules::day::{DaySelector, MonthdayRange, WeekDayRange};
use opening_hours_syntax::rules::time::{Time, TimeSpan};
use opening_hours_syntax::rules::{RuleKind, RuleOperator, RuleSequence};

use crate::import::values::parse_text;
use crate::pharmacies::intervals::{MINUTES_PER_DAY, OpeningHours, TimeOfDay, check_week};
use crate::pharmacies::opening_hours::merge_ranges;

const MAX_LENGTH: usize = 1000;
const SELECTOR_NAMES: &str =
    "Mo Tu We Th Fr Sa Su PH SH Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec";

/// For each weekday, its open minutes since midnight; an overnight range ends after 1,440.
type Days = [Vec<Range<u16>>; 7];

#[derive(Default)]
pub struct ParsedWeek {
    pub week: Vec<OpeningHours>,
    /// One for each part that the table does not hold.
    pub warnings: Vec<String>,
}

// The crate's own evaluation cuts each day at midnight, whereas the table keeps an overnight
// interval on the day that it starts. The rules are therefore applied to the syntax tree.
pub fn parse_week(text: &str) -> Result<ParsedWeek, String> {
    if text.is_empty() {
        return Ok(ParsedWeek::default());
    }
    let text = normalize_punctuation(&parse_text(text, MAX_LENGTH)?);
    let hours = text.trim_end_matches(';').parse::<opening_hours::OpeningHours>().map_err(
        |_| "must be in OpenStreetMap syntax, such as `Mo-Fr 08:30-19:30; Sa 09:00-12:30`",
    )?;

    let mut days = Days::default();
    let mut warnings = Vec::new();
    for rule in &hours.get_expression().rules {
        let spans: Option<Vec<_>> = rule.time_selector.spans.iter().map(convert_span).collect();
        let weekdays = list_weekdays(&rule.day_selector);
        let Some(spans) = spans.filter(|_| is_weekly(rule) && !weekdays.is_empty()) else {
            warnings.push(format!("`{rule}` is left out: a weekly table cannot hold it"));
            continue;
        };
        for part in list_omitted_parts(rule) {
            warnings.push(format!("`{rule}` is kept without its {part}"));
        }
        apply_rule(&mut days, rule, &weekdays, &spans);
    }

    let week = build_week(days);
    check_week(&week)?;
    if week.is_empty() {
        warnings.push("no weekly interval remains, so the hours count as not provided".to_owned());
    }
    Ok(ParsedWeek { week, warnings })
}

/// The parser takes a comma with a space as the start of a rule, and one without as part of a list:
/// it would read `Mo, Fr 09:00-12:00` as open for the whole of Monday.
fn normalize_punctuation(text: &str) -> String {
    let mut text = text.replace(['–', '—'], "-").replace(" -", "-").replace("- ", "-");
    for name in SELECTOR_NAMES.split(' ') {
        text = text.replace(&format!(",{name}"), &format!(", {name}"));
    }
    let mut normalized = String::new();
    for word in text.replace(" ,", ",").split_inclusive(' ') {
        let last_name =
            word.strip_suffix(", ").and_then(|list| list.rsplit(['-', ',', ';']).next());
        let continues_list = last_name.is_some_and(|last_name| {
            SELECTOR_NAMES.split(' ').any(|name| name.eq_ignore_ascii_case(last_name))
        });
        normalized.push_str(if continues_list { word.trim_end() } else { word });
    }
    normalized
}

/// A rule for most months of the year counts as the usual week.
fn is_weekly(rule: &RuleSequence) -> bool {
    let DaySelector { year, monthday, week, .. } = &rule.day_selector;
    rule.kind != RuleKind::Unknown
        && rule.operator != RuleOperator::Fallback
        && year.is_empty()
        && week.is_empty()
        && (monthday.is_empty() || monthday.iter().map(count_months).sum::<u32>() > 6)
}

fn count_months(range: &MonthdayRange) -> u32 {
    match range {
        MonthdayRange::Month { range, year: None } => {
            (*range.end() as u32 + 12 - *range.start() as u32) % 12 + 1
        }
        _ => 0,
    }
}

fn list_omitted_parts(rule: &RuleSequence) -> impl Iterator<Item = &'static str> {
    let DaySelector { monthday, weekday, .. } = &rule.day_selector;
    [
        ("months", !monthday.is_empty()),
        ("holidays or monthly days", weekday.iter().any(|days| get_weekly_range(days).is_none())),
        ("open end", rule.time_selector.spans.iter().any(|span| span.open_end)),
        ("comment", !rule.comment.is_empty()),
    ]
    .into_iter()
    .filter_map(|(part, is_present)| is_present.then_some(part))
}

/// Returns the weekdays that `selector` matches in every week; 0 is Sunday.
fn list_weekdays(selector: &DaySelector) -> Vec<usize> {
    if selector.weekday.is_empty() {
        return (0..7).collect();
    }
    let expand_range = |range: &RangeInclusive<Weekday>| {
        let first = range.start().num_days_from_sunday();
        (first..=first + range.end().days_since(*range.start())).map(|day| day as usize % 7)
    };
    selector.weekday.iter().filter_map(get_weekly_range).flat_map(expand_range).collect()
}

fn get_weekly_range(days: &WeekDayRange) -> Option<&RangeInclusive<Weekday>> {
    match days {
        WeekDayRange::Fixed { range, offset: 0, nth_from_start, .. } => {
            (*nth_from_start == [true; 5]).then_some(range)
        }
        _ => None,
    }
}

/// Returns minutes since midnight, or `None` for a span such as `sunrise-sunset`.
fn convert_span(span: &TimeSpan) -> Option<Range<u16>> {
    let (Time::Fixed(start), Time::Fixed(end), None) =
        (span.range.start, span.range.end, span.repeats)
    else {
        return None;
    };
    let (start, end) = (start.mins_from_midnight(), end.mins_from_midnight());
    Some(start..if end <= start { end + MINUTES_PER_DAY } else { end })
}

fn apply_rule(days: &mut Days, rule: &RuleSequence, weekdays: &[usize], spans: &[Range<u16>]) {
    let is_open = rule.kind == RuleKind::Open;
    let replaces_days = if is_open {
        rule.operator == RuleOperator::Normal && !rule.day_selector.is_empty()
    } else {
        spans.contains(&(0..MINUTES_PER_DAY))
    };
    if replaces_days {
        for &weekday in weekdays {
            days[weekday].clear();
            // The rule replaces the calendar day, so it also cuts the day before at midnight.
            subtract_range(&mut days[(weekday + 6) % 7], &(MINUTES_PER_DAY..u16::MAX));
        }
    }
    for &weekday in weekdays {
        if is_open {
            days[weekday].extend_from_slice(spans);
        } else {
            spans.iter().for_each(|closed| subtract_range(&mut days[weekday], closed));
        }
    }
}

fn subtract_range(day: &mut Vec<Range<u16>>, closed: &Range<u16>) {
    *day = day
        .iter()
        .flat_map(|open| {
            [open.start..open.end.min(closed.start), open.start.max(closed.end)..open.end]
        })
        .filter(|range| !range.is_empty())
        .collect();
}

fn build_week(days: Days) -> Vec<OpeningHours> {
    let mut week = Vec::new();
    let mut add_row = |weekday: u8, opens, closes| {
        if opens != closes {
            let (opens, closes) = (TimeOfDay(opens), TimeOfDay(closes));
            week.push(OpeningHours { weekday: weekday % 7, opens, closes });
        }
    };
    for (weekday, ranges) in (0..).zip(days) {
        for Range { start, end } in merge_ranges(ranges) {
            if end <= MINUTES_PER_DAY {
                add_row(weekday, start, end);
            } else if start < MINUTES_PER_DAY && end - start < MINUTES_PER_DAY {
                add_row(weekday, start, end - MINUTES_PER_DAY);
            } else {
                // One overnight row holds less than 24 hours and starts before midnight.
                add_row(weekday, start.min(MINUTES_PER_DAY), MINUTES_PER_DAY);
                add_row(weekday + 1, start.saturating_sub(MINUTES_PER_DAY), end - MINUTES_PER_DAY);
            }
        }
    }
    week.sort();
    week
}

#[cfg(test)]
mod tests;

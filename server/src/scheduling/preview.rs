use chrono::TimeDelta;
use uuid::Uuid;

use super::generation::{PlannedSlot, SlotPlanner};
use super::local_time::{Period, has_overlap};
use super::staff_models::{SlotTemplate, StaffService, TemplatePreview};
use crate::pharmacies::Schedule;

pub fn build_preview(
    planner: &SlotPlanner,
    template: &SlotTemplate,
    duration_min: u16,
    services: &[StaffService],
) -> TemplatePreview {
    let schedule = planner.schedule;
    let slots = planner.plan_slots([&template.rule], duration_min);
    let get_date = |slot: &PlannedSlot| schedule.get_local_date(slot.period.start);
    TemplatePreview {
        slot_count: slots.len(),
        first_week_starts: slots
            .iter()
            .take_while(|slot| get_date(slot) < get_date(&slots[0]) + TimeDelta::weeks(1))
            .map(|slot| schedule.to_offset_time(slot.period.start))
            .collect(),
        outside_opening_hours_count: slots
            .iter()
            .filter(|slot| is_outside_opening_hours(schedule, &slot.period))
            .count(),
        overlapping_service_names: services
            .iter()
            .filter(|other| other.service.active)
            .filter(|other| has_common_time(&slots, &plan_other_slots(planner, other, template.id)))
            .map(|other| other.service.name.clone())
            .collect(),
    }
}

fn plan_other_slots(
    planner: &SlotPlanner,
    StaffService { service, templates }: &StaffService,
    excluded_template_id: Uuid,
) -> Vec<PlannedSlot> {
    let others = templates.iter().filter(|template| template.id != excluded_template_id);
    planner.plan_slots(others.map(|template| &template.rule), service.duration_min)
}

/// `other_slots` must be disjoint and in order.
fn has_common_time(slots: &[PlannedSlot], other_slots: &[PlannedSlot]) -> bool {
    slots.iter().any(|slot| {
        let index = other_slots.partition_point(|other| other.period.end <= slot.period.start);
        other_slots.get(index).is_some_and(|other| has_overlap(&other.period, &slot.period))
    })
}

fn is_outside_opening_hours(schedule: &Schedule, period: &Period) -> bool {
    let date = schedule.get_local_date(period.start);
    if schedule.list_open_periods(date).is_none() {
        return false;
    }
    // Around midnight, open periods of neighbouring days can cover the slot together.
    let nearby_dates = (date - TimeDelta::days(1)).iter_days().take(3);
    let mut covered_until = period.start;
    for open_period in nearby_dates.filter_map(|date| schedule.list_open_periods(date)).flatten() {
        if open_period.start <= covered_until {
            covered_until = covered_until.max(open_period.end.to_utc());
        }
    }
    covered_until < period.end
}

//! Keeps a pharmacy's stored slots equal to what its templates plan.

use std::collections::BTreeMap;

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::MySqlConnection;
use uuid::Uuid;

use super::blocked_periods::list_blocked_periods;
use super::events::queue_availability_event;
use super::generation::{PlannedSlot, SlotPlanner};
use super::local_time::has_overlap;
use super::staff_models::StaffService;
use super::{queries, slot_queries};
use crate::error::ApiResult;
use crate::infra::transaction::Transaction;
use crate::pharmacies::{self, Schedule};
use crate::state::AppState;

/// Excludes bookings and other changes of the pharmacy's slots until the transaction ends.
pub async fn lock_schedule(
    transaction: &mut Transaction,
    pharmacy_id: Uuid,
) -> ApiResult<Schedule> {
    sqlx::query!("SELECT id FROM pharmacies WHERE id = ? FOR UPDATE", pharmacy_id)
        .fetch_one(&mut **transaction)
        .await?;
    pharmacies::get_schedule(transaction, pharmacy_id).await
}

/// Lets bookings run in parallel, but not while `lock_schedule` is held.
pub async fn lock_schedule_shared(
    transaction: &mut Transaction,
    pharmacy_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!("SELECT id FROM pharmacies WHERE id = ? LOCK IN SHARE MODE", pharmacy_id)
        .fetch_one(&mut **transaction)
        .await?;
    Ok(())
}

/// The job that extends every pharmacy's slots.
pub async fn generate_slots(state: AppState, now: DateTime<Utc>) -> ApiResult<()> {
    let pharmacy_ids = {
        let mut connection = state.database.acquire().await?;
        queries::list_pharmacy_ids_with_services(&mut connection).await?
    };
    state
        .database
        .run_transaction_per_item(pharmacy_ids, async |transaction, &pharmacy_id| {
            let schedule = lock_schedule(transaction, pharmacy_id).await?;
            sync_slots(transaction, pharmacy_id, &schedule, now).await
        })
        .await
}

/// The caller must hold the exclusive lock on the pharmacy's row.
pub async fn sync_slots(
    transaction: &mut Transaction,
    pharmacy_id: Uuid,
    schedule: &Schedule,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let services = queries::list_staff_services(transaction, pharmacy_id).await?;
    if services.is_empty() {
        return Ok(());
    }
    let planner = load_planner(transaction, pharmacy_id, schedule, now).await?;
    for StaffService { service, templates } in services {
        let planned_slots = if service.active {
            planner.plan_slots(templates.iter().map(|item| &item.rule), service.duration_min)
        } else {
            Vec::new()
        };
        apply_plan(transaction, service.id, planned_slots, now).await?;
    }
    queue_availability_event(transaction, pharmacy_id)
}

pub async fn load_planner<'a>(
    connection: &mut MySqlConnection,
    pharmacy_id: Uuid,
    schedule: &'a Schedule,
    after: DateTime<Utc>,
) -> sqlx::Result<SlotPlanner<'a>> {
    let periods = list_blocked_periods(connection, pharmacy_id, schedule, after).await?;
    let blocked_periods =
        periods.iter().map(|period| period.starts_at.to_utc()..period.ends_at.to_utc()).collect();
    Ok(SlotPlanner { schedule, blocked_periods, after })
}

async fn apply_plan(
    connection: &mut MySqlConnection,
    service_id: Uuid,
    mut planned_slots: Vec<PlannedSlot>,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    // The previous day is included for the booked slots that are in progress.
    let rows =
        slot_queries::list_slots_after(connection, service_id, now - TimeDelta::days(1)).await?;

    // A booked slot keeps its times, so a planned slot that partly overlaps it would double-book.
    for row in rows.iter().filter(|row| row.booked > 0) {
        let period = row.starts_at..row.ends_at;
        planned_slots.retain(|slot| slot.period == period || !has_overlap(&slot.period, &period));
    }

    let mut slots_by_start: BTreeMap<_, _> =
        planned_slots.into_iter().map(|slot| (slot.period.start, slot)).collect();
    for row in rows {
        let planned = slots_by_start.remove(&row.starts_at);
        let (ends_at, capacity) =
            planned.map_or((row.ends_at, 0), |slot| (slot.period.end, slot.capacity));
        if row.starts_at > now && (ends_at, capacity) != (row.ends_at, row.planned_capacity) {
            slot_queries::update_slot(connection, row.id, ends_at, capacity).await?;
        }
    }
    let missing_slots = Vec::from_iter(slots_by_start.into_values());
    slot_queries::insert_slots(connection, service_id, &missing_slots).await?;
    slot_queries::delete_unused_slots(connection, service_id, now).await
}

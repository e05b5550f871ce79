//! The background work of every feature.

use crate::infra::scheduler::Job;
use crate::infra::{email, media};
use crate::{
    account, appointments, auth, notifications, prescriptions, reservations, scheduling, sharing,
};

/// Jobs that carry out the side effects which transactions queue.
pub fn list_workers() -> Vec<Job> {
    vec![Job::on_commit(email::deliver_due_emails), Job::on_commit(media::delete_queued_files)]
}

/// Jobs on a cron schedule: second, minute, hour, day, month and weekday, in UTC.
pub fn list_scheduled_jobs() -> Vec<Job> {
    vec![
        Job::on_schedule("20 * * * * *", appointments::send_due_reminders),
        Job::on_schedule("0 7 1 * * *", scheduling::generate_slots),
        Job::on_schedule("0 */5 * * * *", auth::delete_expired_lockouts),
        Job::on_schedule("0 27 * * * *", account::erase_due_accounts),
        Job::on_schedule("0 47 3 * * *", account::purge_old_notifications),
        Job::on_schedule("0 49 3 * * *", auth::purge_unverified_accounts),
        Job::on_schedule("0 51 3 * * *", auth::purge_old_codes),
        Job::on_schedule("0 53 3 * * *", auth::purge_ended_sessions),
        Job::on_schedule("0 17 3 * * *", media::sweep_orphan_files),
        Job::on_schedule("0 37 3 * * *", sharing::delete_expired_accesses),
        Job::on_schedule("*/15 * * * * *", notifications::queue_fallback_emails),
        Job::on_schedule("5 * * * * *", reservations::expire_reservations),
        Job::on_schedule("0 57 * * * *", reservations::cancel_unprepared_reservations),
        Job::on_schedule("35 */5 * * * *", reservations::send_pickup_reminders),
        Job::on_schedule("40 */5 * * * *", prescriptions::send_collection_reminders),
        Job::on_schedule("45 */5 * * * *", prescriptions::send_renewal_reminders),
    ]
}

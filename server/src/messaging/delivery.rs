//! Appending a message and reading it, with their events and notifications.

use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::models::{Message, MessageFields};
use super::{events, message_queries, queries};
use crate::auth::Caller;
use crate::error::{ApiError, ApiResult};
use crate::infra::encryption::Cipher;
use crate::infra::media::{self, MediaOwner, StoredFile};
use crate::infra::transaction::Transaction;
use crate::notifications::NotificationKind::{MessageFromPatient, MessageFromPharmacy};
use crate::{notifications, pharmacies};

/// A repeated `fields.id` returns the stored message and has no second effect.
pub async fn append_message(
    transaction: &mut Transaction,
    cipher: &Cipher,
    author: Caller,
    thread_id: Uuid,
    fields: &MessageFields,
    image: Option<&StoredFile>,
    now: DateTime<Utc>,
) -> ApiResult<Message> {
    let mut thread = queries::lock_thread(transaction, author, thread_id).await?;
    if let Some(message) =
        message_queries::find_message(transaction, cipher, &thread, fields.id).await?
    {
        return Ok(message);
    }
    pharmacies::check_offers_app(transaction, thread.pharmacy_id).await?;
    if let Some(prescription_id) = fields.prescription_id {
        message_queries::check_reference(transaction, &thread, prescription_id).await?;
    }
    if let Some(file) = image {
        // The patient also owns the team's images, so that erasing the account removes them.
        let owner = MediaOwner { user_id: Some(thread.patient_id), profile_id: None };
        media::register_file(transaction, file, owner, now).await?;
    }

    let is_from_staff = author.pharmacy_id.is_some();
    thread.record_message(is_from_staff, now);
    queries::update_thread(transaction, &thread).await?;
    let file_id = image.map(|file| file.id);
    message_queries::insert_message(transaction, cipher, &thread, author, fields, file_id, now)
        .await?;

    events::queue_message_event(transaction, &thread, fields.id)?;
    if is_from_staff {
        notifications::notify_user(
            transaction,
            thread.patient_id,
            MessageFromPharmacy,
            thread.id,
            now,
        )
        .await?;
    } else {
        notifications::notify_pharmacy_staff(
            transaction,
            thread.pharmacy_id,
            MessageFromPatient,
            thread.id,
            now,
        )
        .await?;
    }
    message_queries::find_message(transaction, cipher, &thread, fields.id)
        .await?
        .ok_or(ApiError::NotFound)
}

/// Moves the read marker of the reader's side forward, never back and never past the last message.
pub async fn advance_read_marker(
    transaction: &mut Transaction,
    reader: Caller,
    thread_id: Uuid,
    sequence_number: u32,
) -> ApiResult<()> {
    let mut thread = queries::lock_thread(transaction, reader, thread_id).await?;
    let new_count = sequence_number.min(thread.message_count);
    let is_patient = reader.pharmacy_id.is_none();
    let (read_count, unread_count, kind) = if is_patient {
        (&mut thread.patient_read_count, &mut thread.patient_unread_count, MessageFromPharmacy)
    } else {
        (&mut thread.staff_read_count, &mut thread.staff_unread_count, MessageFromPatient)
    };
    if new_count <= *read_count {
        return Ok(());
    }

    *read_count = new_count;
    // Each side counts the messages of the other.
    let is_from_staff = is_patient;
    *unread_count =
        message_queries::count_messages_after(transaction, thread.id, new_count, is_from_staff)
            .await?;
    queries::update_thread(transaction, &thread).await?;
    if new_count == thread.message_count {
        notifications::mark_target_read(transaction, kind, thread.id).await?;
    }
    events::queue_updated_event(transaction, &thread)
}

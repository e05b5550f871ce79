use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::http::Jpeg;
use crate::http::text::{trim_optional_text, trim_text};

const MAX_TEXT_LENGTH: usize = 4000;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Thread {
    pub id: Uuid,
    pub patient_id: Uuid,
    pub pharmacy_id: Uuid,
    /// The socket room of this thread.
    pub chat_ref: String,
    /// Null until the account holder has a profile.
    #[schema(required)]
    pub patient_name: Option<PersonName>,
    /// The patient has read the messages up to this `sequenceNumber`.
    pub patient_read_count: u32,
    /// The team has read the messages up to this `sequenceNumber`.
    pub staff_read_count: u32,
    pub message_count: u32,
    pub needs_reply: bool,
    pub last_message_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = MessagingPersonName)]
pub struct PersonName {
    pub first_name: String,
    pub last_name: String,
}

impl PersonName {
    pub fn from_columns(first_name: Option<String>, last_name: Option<String>) -> Option<Self> {
        Some(Self { first_name: first_name?, last_name: last_name? })
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ThreadSummary {
    pub id: Uuid,
    pub pharmacy_id: Uuid,
    pub pharmacy_name: String,
    #[schema(required)]
    pub patient_name: Option<PersonName>,
    /// The start of the last message; null if that is an image without text.
    #[schema(required)]
    pub preview: Option<String>,
    pub is_last_from_staff: bool,
    /// Messages of the other side that the caller's side has not read.
    pub unread_count: i64,
    pub needs_reply: bool,
    pub last_message_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Message {
    pub id: Uuid,
    pub sequence_number: u32,
    pub is_from_staff: bool,
    /// The pharmacist who wrote it, such as "Sarah B.".
    #[schema(required)]
    pub author_name: Option<String>,
    #[schema(required)]
    pub text: Option<String>,
    pub has_image: bool,
    #[schema(required)]
    pub reference: Option<PrescriptionReference>,
    pub created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PrescriptionReference {
    pub prescription_id: Uuid,
    pub person: PersonName,
    pub sent_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct OpenThreadRequest {
    pub pharmacy_id: Uuid,
}

/// A record at the caller's pharmacy, which identifies the patient.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct OpenStaffThreadRequest {
    pub record_kind: PatientRecordKind,
    pub record_id: Uuid,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PatientRecordKind {
    Appointment,
    Prescription,
    Reservation,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct SendMessageRequest {
    pub id: Uuid,
    #[garde(length(chars, min = 1, max = MAX_TEXT_LENGTH))]
    #[schema(min_length = 1, max_length = 4000)]
    #[serde(deserialize_with = "trim_text")]
    pub text: String,
    /// A prescription that the thread's patient sent to the thread's pharmacy.
    pub prescription_id: Option<Uuid>,
}

#[derive(Deserialize, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct MessageFields {
    pub id: Uuid,
    #[garde(length(chars, max = MAX_TEXT_LENGTH))]
    #[serde(default, deserialize_with = "trim_optional_text")]
    pub text: Option<String>,
    pub prescription_id: Option<Uuid>,
}

/// A JPEG of at most 3 MiB and 2000 pixels on its longest side, with an optional caption.
#[derive(ToSchema)]
#[schema(rename_all = "camelCase")]
#[expect(dead_code, reason = "describes `ImageUpload<MessageFields>` in OpenAPI")]
pub struct ImageMessageForm {
    id: Uuid,
    #[schema(max_length = 4000, nullable = false)]
    text: Option<String>,
    #[schema(nullable = false)]
    prescription_id: Option<Uuid>,
    #[schema(inline)]
    file: Jpeg,
}

/// The last message that the caller has seen.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ThreadPosition {
    pub sequence_number: u32,
}

#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
pub struct StaffThreadFilter {
    /// Keeps only the threads that await a reply.
    #[garde(skip)]
    #[serde(default)]
    pub needs_reply: bool,
    /// A part of the account holder's name.
    #[garde(length(chars, max = 100))]
    #[param(max_length = 100)]
    #[serde(default)]
    pub search: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffThreadCounts {
    pub needs_reply: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SavedReply {
    pub id: Uuid,
    pub text: String,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct SaveReplyRequest {
    #[garde(length(chars, min = 1, max = 1000))]
    #[schema(min_length = 1, max_length = 1000)]
    #[serde(deserialize_with = "trim_text")]
    pub text: String,
}

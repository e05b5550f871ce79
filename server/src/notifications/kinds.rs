//! Every notification. A feature adds a `NotificationKind` and its definition; its category then
//! appears in the settings of that role.

use serde::{Deserialize, Serialize};
use strum::{EnumIter, IntoEnumIterator};
use utoipa::ToSchema;

use crate::account::Role;
use crate::infra::language::Language;

/// What happened. It also tells the app which kind of record `targetId` names.
#[derive(Clone, Copy, Debug, EnumIter, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum NotificationKind {
    MessageFromPatient,
    MessageFromPharmacy,
    AgendaChanged,
    AppointmentChanged,
    AppointmentReminder,
    PrescriptionNew,
    PrescriptionStatus,
    PrescriptionUpdate,
    PrescriptionPickupReminder,
    PrescriptionRenewal,
    PrescriptionWithdrawn,
    ReservationNew,
    ReservationWithdrawn,
    ReservationStatus,
    ReservationReminder,
    LoyaltyBalance,
}

/// A group of kinds that a user switches on or off together.
#[derive(Clone, Copy, Debug, PartialEq, Deserialize, EnumIter, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum NotificationCategory {
    Prescriptions,
    Appointments,
    Messages,
    Reservations,
    Loyalty,
}

/// The texts appear on lock screens and in emails, so they hold no name, medicine, service, status
/// or reason.
struct Definition {
    category: NotificationCategory,
    recipient_role: Role,
    english_text: &'static str,
    french_text: &'static str,
}

impl NotificationKind {
    fn get_definition(self) -> Definition {
        match self {
            Self::MessageFromPatient => Definition {
                category: NotificationCategory::Messages,
                recipient_role: Role::Pharmacist,
                english_text: "Your team has a new message.",
                french_text: "Votre équipe a un nouveau message.",
            },
            Self::MessageFromPharmacy => Definition {
                category: NotificationCategory::Messages,
                recipient_role: Role::Patient,
                english_text: "You have a new message.",
                french_text: "Vous avez un nouveau message.",
            },
            Self::AgendaChanged => Definition {
                category: NotificationCategory::Appointments,
                recipient_role: Role::Pharmacist,
                english_text: "A patient booked or changed an appointment.",
                french_text: "Un patient a pris ou modifié un rendez-vous.",
            },
            Self::AppointmentChanged => Definition {
                category: NotificationCategory::Appointments,
                recipient_role: Role::Patient,
                english_text: "There is a change to one of your appointments.",
                french_text: "Il y a un changement pour l’un de vos rendez-vous.",
            },
            Self::AppointmentReminder => Definition {
                category: NotificationCategory::Appointments,
                recipient_role: Role::Patient,
                english_text: "You have an appointment coming up.",
                french_text: "Vous avez bientôt un rendez-vous.",
            },
            Self::PrescriptionNew => Definition {
                category: NotificationCategory::Prescriptions,
                recipient_role: Role::Pharmacist,
                english_text: "A new prescription has arrived.",
                french_text: "Une nouvelle ordonnance est arrivée.",
            },
            Self::PrescriptionStatus => Definition {
                category: NotificationCategory::Prescriptions,
                recipient_role: Role::Patient,
                english_text: "Your prescription status changed.",
                french_text: "Le statut de votre ordonnance a changé.",
            },
            Self::PrescriptionUpdate => Definition {
                category: NotificationCategory::Prescriptions,
                recipient_role: Role::Patient,
                english_text: "There is an update on your prescription.",
                french_text: "Il y a du nouveau pour votre ordonnance.",
            },
            Self::PrescriptionPickupReminder => Definition {
                category: NotificationCategory::Prescriptions,
                recipient_role: Role::Patient,
                english_text: "Remember to visit your pharmacy.",
                french_text: "Pensez à passer à votre pharmacie.",
            },
            Self::PrescriptionRenewal => Definition {
                category: NotificationCategory::Prescriptions,
                recipient_role: Role::Patient,
                english_text: "You have a renewal reminder.",
                french_text: "Vous avez un rappel de renouvellement.",
            },
            Self::PrescriptionWithdrawn => Definition {
                category: NotificationCategory::Prescriptions,
                recipient_role: Role::Pharmacist,
                english_text: "A patient withdrew a prescription.",
                french_text: "Un patient a supprimé une ordonnance.",
            },
            Self::ReservationNew => Definition {
                category: NotificationCategory::Reservations,
                recipient_role: Role::Pharmacist,
                english_text: "A new reservation has arrived.",
                french_text: "Une nouvelle réservation est arrivée.",
            },
            Self::ReservationWithdrawn => Definition {
                category: NotificationCategory::Reservations,
                recipient_role: Role::Pharmacist,
                english_text: "A customer withdrew a reservation.",
                french_text: "Un client a renoncé à une réservation.",
            },
            Self::ReservationStatus => Definition {
                category: NotificationCategory::Reservations,
                recipient_role: Role::Patient,
                english_text: "Your reservation status changed.",
                french_text: "Le statut de votre réservation a changé.",
            },
            Self::ReservationReminder => Definition {
                category: NotificationCategory::Reservations,
                recipient_role: Role::Patient,
                english_text: "Remember to collect your reservation.",
                french_text: "Pensez à retirer votre réservation.",
            },
            Self::LoyaltyBalance => Definition {
                category: NotificationCategory::Loyalty,
                recipient_role: Role::Patient,
                english_text: "Your loyalty balance changed.",
                french_text: "Votre solde de points a changé.",
            },
        }
    }

    pub fn get_category(self) -> NotificationCategory {
        self.get_definition().category
    }

    pub fn get_text(self, language: Language) -> &'static str {
        let definition = self.get_definition();
        language.select_text(definition.english_text, definition.french_text)
    }
}

/// Returns the categories in which `role` can receive a notification.
pub fn list_role_categories(role: Role) -> impl Iterator<Item = NotificationCategory> {
    NotificationCategory::iter().filter(move |&category| {
        NotificationKind::iter()
            .map(NotificationKind::get_definition)
            .any(|definition| definition.category == category && definition.recipient_role == role)
    })
}

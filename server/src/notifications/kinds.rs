use serde::Serialize;

use crate::infra::language::Language;

/// What happened. It also tells the app which kind of record `targetId` names.
#[derive(Clone, Copy, Serialize, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum NotificationKind {
    PrescriptionNew,
    PrescriptionStatus,
}

impl NotificationKind {
    /// The texts appear on lock screens, so they hold no name, medicine, status or reason.
    pub fn get_text(self, language: Language) -> &'static str {
        match self {
            Self::PrescriptionNew => language.select_text(
                "A new prescription has arrived.",
                "Une nouvelle ordonnance est arrivée.",
            ),
            Self::PrescriptionStatus => language.select_text(
                "Your prescription status changed.",
                "Le statut de votre ordonnance a changé.",
            ),
        }
    }
}

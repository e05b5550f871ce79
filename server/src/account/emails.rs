use super::erasure::GRACE_PERIOD;
use crate::infra::email::EmailContent;
use crate::infra::language::Language;

pub fn build_deletion_email(language: Language) -> EmailContent {
    let days = GRACE_PERIOD.num_days();
    let subject = language.select_text(
        "Your Arnica account is scheduled for deletion",
        "La suppression de votre compte Arnica est programmée",
    );
    let schedule = language.select_text(
        format!(
            "We have received your request. Your account is closed, and pharmacies no longer see \
             it. Your data will be erased in {days} days, and will be gone from our backups within \
             30 days of your request."
        ),
        format!(
            "Nous avons bien reçu votre demande. Votre compte est fermé et les pharmacies n’y ont \
             plus accès. Vos données seront effacées dans {days} jours, et auront disparu de nos \
             sauvegardes au plus tard 30 jours après votre demande."
        ),
    );
    let registers = language.select_text(
        "Pharmacies keep their own legal registers, such as the medicines they dispensed to you.",
        "Les pharmacies conservent leurs propres registres légaux, comme celui des médicaments \
         qu’elles vous ont délivrés.",
    );
    let footnote = language.select_text(
        format!(
            "If this was not you, or you have changed your mind, ask your pharmacy within {days} \
             days to have the network restore your account."
        ),
        format!(
            "Si ce n’était pas vous, ou si vous changez d’avis, demandez sous {days} jours à votre \
             pharmacie de faire rétablir votre compte par le réseau."
        ),
    );
    EmailContent {
        language,
        subject: subject.into(),
        paragraphs: vec![schedule, registers.into()],
        code: None,
        footnote,
    }
}

pub fn build_restoration_email(language: Language) -> EmailContent {
    let subject =
        language.select_text("Your Arnica account is restored", "Votre compte Arnica est rétabli");
    let paragraph = language.select_text(
        "Your account will not be deleted. You can sign in again with your password.",
        "Votre compte ne sera pas supprimé. Vous pouvez vous reconnecter avec votre mot de passe.",
    );
    let footnote = language.select_text(
        "The appointments and reservations that were cancelled stay cancelled.",
        "Les rendez-vous et les réservations annulés le restent.",
    );
    EmailContent {
        language,
        subject: subject.into(),
        paragraphs: vec![paragraph.into()],
        code: None,
        footnote: footnote.into(),
    }
}

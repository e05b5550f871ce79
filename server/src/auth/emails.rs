use super::StaffInvitation;
use super::codes::{CODE_LIFETIME, CodePurpose};
use crate::infra::email::EmailContent;
use crate::infra::language::Language;

pub fn build_code_email(language: Language, purpose: CodePurpose, code: String) -> EmailContent {
    let (subject, instruction) = match purpose {
        CodePurpose::EmailVerification => language.select_text(
            (
                "Confirm your email address",
                "Enter this code in the Arnica app to finish creating your account.",
            ),
            (
                "Confirmez votre adresse e-mail",
                "Saisissez ce code dans l’application Arnica pour finaliser votre inscription.",
            ),
        ),
        CodePurpose::PasswordReset => language.select_text(
            (
                "Choose a new password",
                "Enter this code in the Arnica app to choose a new password.",
            ),
            (
                "Choisissez un nouveau mot de passe",
                "Saisissez ce code dans l’application Arnica pour choisir un nouveau mot de passe.",
            ),
        ),
    };
    let minutes = CODE_LIFETIME.num_minutes();
    let validity = language.select_text(
        format!("It is valid for {minutes} minutes."),
        format!("Il est valable {minutes} minutes."),
    );
    let footnote = language.select_text(
        "Never share this code. If you did not ask for it, you can ignore this email.",
        "Ne communiquez jamais ce code. Si vous ne l’avez pas demandé, ignorez cet e-mail.",
    );
    EmailContent {
        language,
        subject: subject.into(),
        paragraphs: vec![format!("{instruction} {validity}")],
        code: Some(code),
        footnote: footnote.into(),
    }
}

pub fn build_existing_account_email(language: Language) -> EmailContent {
    let subject = language
        .select_text("You already have an Arnica account", "Vous avez déjà un compte Arnica");
    let paragraphs = language.select_text(
        [
            "Someone tried to create an account with this address, which already has one.",
            "If it was you, sign in, or tap “Forgot password” to choose a new password.",
        ],
        [
            "Quelqu’un a tenté de créer un compte avec cette adresse, qui en a déjà un.",
            "Si c’était vous, connectez-vous, ou touchez « Mot de passe oublié ».",
        ],
    );
    let footnote = language.select_text(
        "If it was not you, there is nothing to do: your account has not changed.",
        "Sinon, vous n’avez rien à faire : votre compte n’a pas été modifié.",
    );
    EmailContent {
        language,
        subject: subject.into(),
        paragraphs: paragraphs.map(String::from).into(),
        code: None,
        footnote: footnote.into(),
    }
}

pub fn build_invitation_email(invitation: &StaffInvitation, pharmacy_name: &str) -> EmailContent {
    let (language, first_name) = (invitation.language, &invitation.first_name);
    let subject =
        language.select_text("Your Arnica staff account", "Votre compte professionnel Arnica");
    let greeting = language.select_text(
        format!("Hello {first_name}, you now have an Arnica staff account for {pharmacy_name}."),
        format!("Bonjour {first_name}, votre compte Arnica est prêt pour : {pharmacy_name}."),
    );
    let instruction = language.select_text(
        "To set your password, open the Arnica app, tap “Sign in”, then “Forgot password”, and \
         enter this email address. We will send you a code.",
        "Pour définir votre mot de passe, ouvrez l’application Arnica, touchez « Se connecter » \
         puis « Mot de passe oublié », et saisissez cette adresse e-mail. Vous recevrez un code.",
    );
    let footnote = language.select_text(
        "If you do not work at this pharmacy, you can ignore this email.",
        "Si vous ne travaillez pas dans cette pharmacie, ignorez cet e-mail.",
    );
    EmailContent {
        language,
        subject: subject.into(),
        paragraphs: vec![greeting, instruction.into()],
        code: None,
        footnote: footnote.into(),
    }
}

//! Emails: a transaction queues the content, and a worker delivers it.

mod mailer;
mod outbox;

use askama::Template;
use serde::{Deserialize, Serialize};

pub use self::mailer::{DeliveryError, Mailer, SmtpMailer};
pub use self::outbox::{deliver_due_emails, queue_email};
use super::language::Language;

/// Plain text in one language. The template escapes it for the HTML part.
#[derive(Clone, Debug, Deserialize, Serialize, Template)]
#[template(path = "email.html")]
pub struct EmailContent {
    pub language: Language,
    pub subject: String,
    pub paragraphs: Vec<String>,
    pub code: Option<String>,
    pub footnote: String,
}

impl EmailContent {
    pub fn render_text(&self) -> String {
        let mut blocks = self.paragraphs.clone();
        blocks.extend(self.code.clone());
        blocks.extend([self.footnote.clone(), "Arnica".to_owned()]);
        blocks.join("\n\n")
    }
}

use std::time::Duration;

use askama::Template;
use futures_util::future::BoxFuture;
use lettre::message::{Attachment, Mailbox, MultiPart, SinglePart};
use lettre::transport::smtp;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};

use super::EmailContent;

/// Covers the whole SMTP exchange; lettre's own timeout covers only the connect.
const SEND_TIMEOUT: Duration = Duration::from_secs(20);
/// Embedded in each email, so that opening one makes no request. The template shows `cid:logo`.
const LOGO_PNG: &[u8] = include_bytes!("../../../templates/logo.png");

pub trait Mailer: Send + Sync {
    fn send_email(
        &self,
        recipient: String,
        content: EmailContent,
    ) -> BoxFuture<'_, Result<(), DeliveryError>>;
}

/// The messages are logged, so they never hold an address.
#[derive(Debug, thiserror::Error)]
pub enum DeliveryError {
    /// A retry cannot succeed.
    #[error("{0}")]
    Permanent(String),
    #[error("{0}")]
    Transient(String),
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(smtp_url: &str, sender: Mailbox) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)?.build();
        Ok(Self { transport, sender })
    }
}

impl Mailer for SmtpMailer {
    fn send_email(
        &self,
        recipient: String,
        content: EmailContent,
    ) -> BoxFuture<'_, Result<(), DeliveryError>> {
        Box::pin(async move {
            let message = build_message(self.sender.clone(), &recipient, &content)
                .map_err(|error| DeliveryError::Permanent(error.to_string()))?;
            tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
                .await
                .map_err(|_| DeliveryError::Transient("SMTP timeout".to_owned()))??;
            Ok(())
        })
    }
}

impl From<smtp::Error> for DeliveryError {
    fn from(error: smtp::Error) -> Self {
        // The text of a reply can quote the recipient, so only its code is kept. Other 5xx codes,
        // such as a refused login, are faults of the relay that an operator can repair.
        match error.status().map(u16::from) {
            Some(code @ 550..=553) => Self::Permanent(format!("SMTP reply {code}")),
            Some(code) => Self::Transient(format!("SMTP reply {code}")),
            None => Self::Transient(error.to_string()),
        }
    }
}

fn build_message(
    sender: Mailbox,
    recipient: &str,
    content: &EmailContent,
) -> anyhow::Result<Message> {
    let logo =
        Attachment::new_inline("logo".to_owned()).body(LOGO_PNG.to_vec(), "image/png".parse()?);
    let html =
        MultiPart::related().singlepart(SinglePart::html(content.render()?)).singlepart(logo);
    let text = SinglePart::plain(content.render_text());
    let body = MultiPart::alternative().singlepart(text).multipart(html);
    Ok(Message::builder()
        .from(sender)
        .to(Mailbox::new(None, recipient.parse()?))
        .subject(&content.subject)
        .message_id(None)
        .multipart(body)?)
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::infra::language::Language;

    fn build_content(paragraph: &str) -> EmailContent {
        EmailContent {
            language: Language::En,
            subject: "Subject".to_owned(),
            paragraphs: vec![paragraph.to_owned()],
            code: None,
            footnote: "Footnote".to_owned(),
        }
    }

    #[test]
    fn message_has_text_html_and_logo_parts() {
        let sender = "Arnica <no-reply@example.com>".parse().unwrap();

        let message =
            build_message(sender, "camille@example.com", &build_content("Hello")).unwrap();

        let source = String::from_utf8(message.formatted()).unwrap();
        for content_type in ["multipart/alternative", "text/plain", "text/html", "image/png"] {
            assert!(source.contains(content_type), "{content_type} is missing");
        }
    }

    #[test]
    fn html_part_escapes_text() {
        let html = build_content("<b>Sarah</b>").render().unwrap();

        assert!(html.contains("&#60;b&#62;Sarah"));
    }
}

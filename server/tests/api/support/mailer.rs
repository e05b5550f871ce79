use arnica_server::infra::email::{DeliveryError, EmailContent, Mailer};
use futures_util::future::BoxFuture;
use parking_lot::Mutex;

use super::{TestApp, wait_until};

#[derive(Default)]
pub struct TestMailer {
    emails: Mutex<Vec<(String, EmailContent)>>,
    next_error: Mutex<Option<DeliveryError>>,
}

impl TestMailer {
    /// Fails the first delivery that `action` causes, and waits for that attempt.
    pub async fn fail_delivery<T>(&self, error: DeliveryError, action: impl Future<Output = T>) {
        *self.next_error.lock() = Some(error);
        action.await;
        wait_until(async || self.next_error.lock().is_none().then_some(())).await;
    }
}

impl Mailer for TestMailer {
    fn send_email(
        &self,
        recipient: String,
        content: EmailContent,
    ) -> BoxFuture<'_, Result<(), DeliveryError>> {
        Box::pin(async move {
            if let Some(error) = self.next_error.lock().take() {
                return Err(error);
            }
            self.emails.lock().push((recipient, content));
            Ok(())
        })
    }
}

impl TestApp {
    /// Waits for the outbox to drain, then removes and returns the emails sent to `address`.
    pub async fn take_emails(&self, address: &str) -> Vec<EmailContent> {
        self.wait_until_empty("email_outbox").await;
        let mut emails = self.mailer.emails.lock();
        emails
            .extract_if(.., |(recipient, _)| recipient == address)
            .map(|(_, content)| content)
            .collect()
    }

    /// Returns the code in the latest email to `address`.
    pub async fn take_code(&self, address: &str) -> String {
        let email = self.take_emails(address).await.pop();
        email.and_then(|email| email.code).expect("no code was sent")
    }
}

use std::io::{BufRead, BufReader};
use std::process::{Child, Command, Stdio};

use crate::support::smtp::TestSmtpServer;
use crate::support::*;

/// Linux counts the heap and the thread stacks against this limit, and fails allocations past it.
const MEMORY_CAP_KIBIBYTES: u32 = 128 * 1024;

/// `arnica-server serve` under a memory cap, on the data of a `TestApp`.
pub struct CappedServer {
    /// A client with the token of the user given to `start`.
    pub client: TestClient,
    child: Child,
}

impl CappedServer {
    pub fn start(app: &TestApp, user: &TestUser) -> Self {
        let smtp_server = TestSmtpServer::start("250 ok");
        let serve_command = build_serve_command(&app.database, &app.media_directory, &smtp_server);
        let mut child = Command::new("sh")
            .args([
                "-c",
                &format!("ulimit -d {MEMORY_CAP_KIBIBYTES} && exec \"$0\" serve"),
                BINARY_PATH,
            ])
            .env_clear()
            .envs(serve_command.get_envs().map(|(name, value)| (name, value.unwrap())))
            .env("TOKIO_WORKER_THREADS", "2")
            .stderr(Stdio::piped())
            .spawn()
            .unwrap();
        let address = BufReader::new(child.stderr.as_mut().unwrap())
            .lines()
            .find_map(|line| line.unwrap().split_once("listening on http://")?.1.parse().ok())
            .expect("the server exited before listening");
        let client = TestClient::new(address).with_token(user.access_token.as_ref().unwrap());
        Self { client, child }
    }

    pub async fn assert_alive(&self) {
        self.client.get("/account").await.assert_status(StatusCode::OK);
    }
}

impl Drop for CappedServer {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
    }
}

use std::io::{BufRead, BufReader};
use std::net::SocketAddr;
use std::process::{Child, ChildStderr, Command, ExitStatus, Stdio};

use tempfile::TempDir;

use super::smtp::TestSmtpServer;
use super::*;

/// `arnica-server serve` in a process of its own, on a new database.
pub struct ServerProcess {
    pub client: TestClient,
    child: Child,
    stderr: BufReader<ChildStderr>,
    _database: TestDatabase,
    pub media_directory: TempDir,
}

impl ServerProcess {
    pub async fn start(smtp_server: &TestSmtpServer) -> Self {
        Self::start_with_settings(smtp_server, &[]).await
    }

    pub async fn start_with_settings(
        smtp_server: &TestSmtpServer,
        settings: &[(&str, &str)],
    ) -> Self {
        let (database, media_directory) = (TestDatabase::reserve().await, TempDir::new().unwrap());
        assert_success(&mut build_command(&["migrate"], &database));
        let mut child = build_serve_command(&database, &media_directory, smtp_server)
            .envs(settings.iter().copied())
            .stderr(Stdio::piped())
            .spawn()
            .unwrap();
        let mut stderr = BufReader::new(child.stderr.take().unwrap());
        let address = read_address(&mut stderr, "listening on");
        Self {
            client: TestClient::new(address),
            child,
            stderr,
            _database: database,
            media_directory,
        }
    }

    pub fn read_metrics_address(&mut self) -> SocketAddr {
        read_address(&mut self.stderr, "metrics on")
    }

    /// Sends SIGTERM, and returns the exit status and the log.
    pub fn terminate(mut self) -> (ExitStatus, String) {
        assert_success(Command::new("sh").args(["-c", &format!("kill {}", self.child.id())]));
        let log = std::io::read_to_string(&mut self.stderr).unwrap();
        (self.child.wait().unwrap(), log)
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
    }
}

pub fn build_serve_command(
    database: &TestDatabase,
    media_directory: &TempDir,
    smtp_server: &TestSmtpServer,
) -> Command {
    let mut command = build_command(&["serve"], database);
    command
        .env("ARNICA_BIND_ADDRESS", "127.0.0.1:0")
        .env("ARNICA_JWT_SECRET", JWT_SECRET)
        .env("ARNICA_MAIL_FROM", "Arnica <no-reply@example.com>")
        .env("ARNICA_MEDIA_DIRECTORY", media_directory.path())
        .env("ARNICA_SMTP_URL", &smtp_server.url);
    command
}

/// Reads the log up to the line that has `label`, and returns the address of the URL after it.
fn read_address(stderr: &mut BufReader<ChildStderr>, label: &str) -> SocketAddr {
    let parse_address = |line: String| {
        line.split_once(label)?.1.split_once("://")?.1.split('"').next()?.parse().ok()
    };
    stderr
        .lines()
        .map(Result::unwrap)
        .find_map(parse_address)
        .expect("the server exited before listening")
}

use std::io::{BufRead, BufReader, Write};
use std::net::{TcpListener, TcpStream};

use tokio::sync::oneshot;

/// An SMTP server that accepts one connection.
pub struct TestSmtpServer {
    pub url: String,
    /// The source of the message, once it has arrived.
    pub message: oneshot::Receiver<String>,
}

impl TestSmtpServer {
    /// `recipient_reply` answers the `RCPT` command.
    pub fn start(recipient_reply: &'static str) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let url = format!("smtp://{}", listener.local_addr().unwrap());
        let (sender, message) = oneshot::channel();
        std::thread::spawn(move || {
            let (stream, _) = listener.accept().unwrap();
            sender.send(receive_message(&stream, recipient_reply))
        });
        Self { url, message }
    }
}

fn receive_message(mut stream: &TcpStream, recipient_reply: &str) -> String {
    let mut lines = BufReader::new(stream).lines().map_while(Result::ok);
    let mut send_reply = |reply: &str| stream.write_all(format!("{reply}\r\n").as_bytes()).unwrap();
    let mut message_lines = Vec::new();
    send_reply("220 ready");
    while let Some(line) = lines.next() {
        match line.get(..4) {
            Some("RCPT") => send_reply(recipient_reply),
            Some("DATA") => {
                send_reply("354 continue");
                message_lines.extend(lines.by_ref().take_while(|line| line != "."));
                send_reply("250 accepted");
            }
            Some("QUIT") => break,
            _ => send_reply("250 ok"),
        }
    }
    message_lines.join("\n")
}

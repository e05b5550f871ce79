use std::io::IsTerminal;
use std::process::ExitCode;

use arnica_server::cli::Cli;
use clap::Parser;
use tracing_subscriber::EnvFilter;

const DEFAULT_LOG_FILTER: &str = "warn,arnica_server=info";

#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

#[tokio::main]
async fn main() -> ExitCode {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into());
    let logger = tracing_subscriber::fmt().with_env_filter(filter).with_writer(std::io::stderr);
    match std::env::var("ARNICA_LOG_FORMAT").unwrap_or_default().as_str() {
        "json" => logger.json().flatten_event(true).with_span_list(false).init(),
        "text" | "" => logger.with_ansi(std::io::stderr().is_terminal()).init(),
        _ => {
            eprintln!("error: ARNICA_LOG_FORMAT must be text or json");
            return ExitCode::FAILURE;
        }
    }

    match Cli::parse().run().await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

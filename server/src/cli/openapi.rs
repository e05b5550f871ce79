use std::io::Write;

use crate::http::openapi::build_document;

#[derive(clap::Subcommand)]
pub enum Command {
    /// Print the OpenAPI document as JSON
    Export,
}

pub fn run_command(Command::Export: Command) -> anyhow::Result<()> {
    let json = build_document().to_pretty_json()?;
    Ok(writeln!(std::io::stdout(), "{json}")?)
}

//! The rules that keep every connection which leaves the machine encrypted.

use std::net::{IpAddr, SocketAddr};
use std::path::PathBuf;
use std::sync::Arc;

use anyhow::{Context, Result, ensure};
use ipnet::IpNet;
use sqlx::ConnectOptions;
use sqlx::mysql::{MySqlConnectOptions, MySqlSslMode};
use tokio_rustls::TlsAcceptor;
use tokio_rustls::rustls::ServerConfig;
use tokio_rustls::rustls::crypto::aws_lc_rs::default_provider;
use tokio_rustls::rustls::pki_types::pem::PemObject;
use tokio_rustls::rustls::pki_types::{CertificateDer, PrivateKeyDer};
use url::Url;

use super::{Config, parse_value, read_optional, read_required};

/// Returns `None` for plain HTTP, which needs a loopback address or a trusted proxy.
pub fn read_tls_acceptor(config: &Config) -> Result<Option<TlsAcceptor>> {
    let Some(certificate_path) = read_optional("ARNICA_TLS_CERTIFICATE_PATH") else {
        ensure!(
            config.bind_address.ip().is_loopback() || !config.trusted_proxies.is_empty(),
            "ARNICA_BIND_ADDRESS is not a loopback address: set ARNICA_TLS_CERTIFICATE_PATH and \
             ARNICA_TLS_KEY_PATH, or name the proxy that terminates TLS in ARNICA_TRUSTED_PROXIES"
        );
        return Ok(None);
    };

    let certificates = CertificateDer::pem_file_iter(certificate_path)
        .and_then(Iterator::collect)
        .context("cannot read ARNICA_TLS_CERTIFICATE_PATH")?;
    let key = PrivateKeyDer::from_pem_file(read_required::<PathBuf>("ARNICA_TLS_KEY_PATH")?)
        .context("cannot read ARNICA_TLS_KEY_PATH")?;
    let server_config = ServerConfig::builder_with_provider(Arc::new(default_provider()))
        .with_safe_default_protocol_versions()?
        .with_no_client_auth()
        .with_single_cert(certificates, key)
        .context("ARNICA_TLS_CERTIFICATE_PATH and ARNICA_TLS_KEY_PATH are not a valid pair")?;
    Ok(Some(Arc::new(server_config).into()))
}

pub(super) fn read_trusted_proxies() -> Result<Vec<IpNet>> {
    let name = "ARNICA_TRUSTED_PROXIES";
    let parse_network = |text: &str| match text.parse::<IpAddr>() {
        Ok(address) => Ok(address.into()),
        Err(_) => parse_value(name, text),
    };
    let list = read_optional(name).unwrap_or_default();
    list.split_terminator(',').map(str::trim).map(parse_network).collect()
}

pub fn read_metrics_address() -> Result<Option<SocketAddr>> {
    let name = "ARNICA_METRICS_ADDRESS";
    let Some(value) = read_optional(name) else {
        return Ok(None);
    };
    let address: SocketAddr = parse_value(name, &value)?;
    ensure!(address.ip().is_loopback(), "{name} must be a loopback address");
    Ok(Some(address))
}

/// Chooses the TLS mode, unless `url` has one. SQLx's default would verify nothing on another host,
/// and spend CPU on encrypting loopback traffic.
pub(super) fn build_database_options(url: &Url) -> Result<MySqlConnectOptions> {
    let options = MySqlConnectOptions::from_url(url)?;
    if has_parameter(url, "ssl-mode") || has_parameter(url, "sslmode") {
        return Ok(options);
    }
    let mode = if is_local(url) { MySqlSslMode::Disabled } else { MySqlSslMode::VerifyIdentity };
    Ok(options.ssl_mode(mode))
}

/// Requires STARTTLS from another host, unless `url` chooses its own `tls` mode.
pub(super) fn secure_smtp_url(mut url: Url) -> Url {
    if url.scheme() == "smtp" && !is_local(&url) && !has_parameter(&url, "tls") {
        url.query_pairs_mut().append_pair("tls", "required");
    }
    url
}

fn is_local(url: &Url) -> bool {
    let host = url.host_str().unwrap_or("localhost");
    let address = host.trim_matches(['[', ']']).parse::<IpAddr>();
    host == "localhost" || address.is_ok_and(|address| address.is_loopback())
}

fn has_parameter(url: &Url, name: &str) -> bool {
    url.query_pairs().any(|(key, _)| key == name)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_ssl_mode(url: &str) -> MySqlSslMode {
        build_database_options(&url.parse().unwrap()).unwrap().get_ssl_mode()
    }

    #[test]
    fn remote_mysql_is_verified_by_default() {
        assert!(matches!(get_ssl_mode("mysql://db.example/arnica"), MySqlSslMode::VerifyIdentity));
    }

    #[test]
    fn local_mysql_uses_no_tls_by_default() {
        for url in ["mysql://localhost/a", "mysql://127.0.0.1/a", "mysql://[::1]/a"] {
            assert!(matches!(get_ssl_mode(url), MySqlSslMode::Disabled), "{url}");
        }
    }

    #[test]
    fn explicit_mysql_mode_is_kept() {
        assert!(matches!(
            get_ssl_mode("mysql://db.example/a?ssl-mode=VERIFY_CA"),
            MySqlSslMode::VerifyCa
        ));
    }

    #[test]
    fn only_remote_smtp_requires_starttls() {
        let get_query = |url: &str| secure_smtp_url(url.parse().unwrap()).query().map(String::from);

        assert_eq!(get_query("smtp://mail.example:587").as_deref(), Some("tls=required"));
        assert_eq!(get_query("smtp://127.0.0.1:1025"), None);
    }
}

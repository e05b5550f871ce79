//! Accepts connections. `axum::serve` has neither TLS nor a header timeout.

use std::net::SocketAddr;
use std::pin::pin;
use std::time::Duration;

use axum::Router;
use axum::extract::{ConnectInfo, Request};
use axum::serve::Listener;
use hyper::server::conn::http1;
use hyper::service::{Service, service_fn};
use hyper_util::rt::{TokioIo, TokioTimer};
use hyper_util::service::TowerToHyperService;
use tokio::net::{TcpListener, TcpStream};
use tokio::time::timeout;
use tokio_rustls::TlsAcceptor;
use tokio_util::either::Either;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

#[derive(Clone)]
pub struct HttpServer {
    pub router: Router,
    pub tls_acceptor: Option<TlsAcceptor>,
    pub header_timeout: Duration,
    pub shutdown: CancellationToken,
}

impl HttpServer {
    /// Serves until `shutdown` is cancelled and the requests in progress have been answered.
    pub async fn accept_connections(self, mut listener: TcpListener) {
        let connections = TaskTracker::new();
        while let Some((stream, peer)) =
            self.shutdown.run_until_cancelled(Listener::accept(&mut listener)).await
        {
            let server = self.clone();
            connections.spawn(async move {
                if let Err(error) = server.serve_connection(stream, peer).await {
                    tracing::debug!("connection failed: {error:#}");
                }
            });
        }
        drop(listener);
        connections.close();
        connections.wait().await;
    }

    async fn serve_connection(self, stream: TcpStream, peer: SocketAddr) -> anyhow::Result<()> {
        stream.set_nodelay(true)?;
        let stream = match self.tls_acceptor {
            Some(acceptor) => Either::Left(Box::new(
                timeout(self.header_timeout, acceptor.accept(stream)).await??,
            )),
            None => Either::Right(stream),
        };

        let router = TowerToHyperService::new(self.router);
        let service = service_fn(|mut request: Request<_>| {
            request.extensions_mut().insert(ConnectInfo(peer));
            router.call(request)
        });
        let mut connection = pin!(
            http1::Builder::new()
                .timer(TokioTimer::new())
                .header_read_timeout(self.header_timeout)
                .serve_connection(TokioIo::new(stream), service)
                .with_upgrades()
        );
        if let Some(result) = self.shutdown.run_until_cancelled(connection.as_mut()).await {
            return Ok(result?);
        }
        connection.as_mut().graceful_shutdown();
        Ok(connection.await?)
    }
}

//! Encryption at rest with XChaCha20-Poly1305.
//!
//! A ciphertext is `key id (4 bytes, big-endian) | nonce (24) | data | tag (16)`. Its `label`
//! (`table.column`) and `record_id` are authenticated, which binds it to one field of one row.

use std::str::FromStr;
use std::sync::Arc;

use anyhow::{Context, Result, anyhow, ensure};
use base64::prelude::{BASE64_STANDARD, Engine};
use chacha20poly1305::aead::{Aead, Payload};
use chacha20poly1305::{KeyInit, XChaCha20Poly1305};
use uuid::Uuid;

const NONCE_LENGTH: usize = 24;

/// The first key encrypts; every key decrypts.
#[derive(Clone)]
pub struct Cipher {
    keys: Arc<[Key]>,
}

struct Key {
    id: u32,
    aead: XChaCha20Poly1305,
}

impl Cipher {
    pub fn encrypt_bytes(&self, label: &str, record_id: Uuid, plaintext: &[u8]) -> Vec<u8> {
        let key = &self.keys[0];
        let nonce: [u8; NONCE_LENGTH] = rand::random();
        let payload = Payload { msg: plaintext, aad: &build_associated_data(label, record_id) };
        let data =
            key.aead.encrypt(&nonce.into(), payload).expect("plaintext is below the 256 GiB limit");
        [&key.id.to_be_bytes()[..], &nonce, &data].concat()
    }

    pub fn decrypt_bytes(
        &self,
        label: &str,
        record_id: Uuid,
        ciphertext: &[u8],
    ) -> Result<Vec<u8>> {
        let build_error = || anyhow!("ciphertext of {label} for record {record_id} is corrupt");
        let (key_id, remainder) = ciphertext.split_first_chunk().ok_or_else(build_error)?;
        let (nonce, data) =
            remainder.split_first_chunk::<NONCE_LENGTH>().ok_or_else(build_error)?;
        let key_id = u32::from_be_bytes(*key_id);
        let key = self
            .keys
            .iter()
            .find(|key| key.id == key_id)
            .with_context(|| format!("encryption key {key_id} is not configured"))?;
        let payload = Payload { msg: data, aad: &build_associated_data(label, record_id) };
        key.aead.decrypt(nonce.into(), payload).map_err(|_| build_error())
    }

    /// Returns the bytes with which every ciphertext of the first key starts.
    pub fn get_current_prefix(&self) -> [u8; 4] {
        self.keys[0].id.to_be_bytes()
    }

    pub fn decrypt_text(&self, label: &str, record_id: Uuid, ciphertext: &[u8]) -> Result<String> {
        let plaintext = self.decrypt_bytes(label, record_id, ciphertext)?;
        Ok(String::from_utf8(plaintext)?)
    }

    pub fn encrypt_optional_text(
        &self,
        label: &str,
        record_id: Uuid,
        text: Option<&str>,
    ) -> Option<Vec<u8>> {
        text.map(|text| self.encrypt_bytes(label, record_id, text.as_bytes()))
    }

    pub fn decrypt_optional_text(
        &self,
        label: &str,
        record_id: Uuid,
        ciphertext: Option<Vec<u8>>,
    ) -> Result<Option<String>> {
        ciphertext.map(|ciphertext| self.decrypt_text(label, record_id, &ciphertext)).transpose()
    }
}

fn build_associated_data(label: &str, record_id: Uuid) -> Vec<u8> {
    [record_id.as_bytes(), label.as_bytes()].concat()
}

/// Parses comma-separated `id:base64key` entries.
impl FromStr for Cipher {
    type Err = anyhow::Error;

    fn from_str(entries: &str) -> Result<Self> {
        let mut keys: Vec<Key> = Vec::new();
        for entry in entries.split(',') {
            let (id, encoded_key) = entry
                .trim()
                .split_once(':')
                .context("each entry must have the form id:base64key")?;
            let id = id.parse().context("each key id must be a number")?;
            ensure!(keys.iter().all(|key| key.id != id), "key id {id} appears twice");
            let aead = BASE64_STANDARD
                .decode(encoded_key)
                .ok()
                .and_then(|bytes| XChaCha20Poly1305::new_from_slice(&bytes).ok())
                .with_context(|| format!("key {id} must be 32 bytes in base64"))?;
            keys.push(Key { id, aead });
        }
        Ok(Self { keys: keys.into() })
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const RECORD_ID: Uuid = Uuid::from_u128(1);

    fn build_cipher(key_ids: &[u8]) -> Result<Cipher> {
        let entries: Vec<String> = key_ids
            .iter()
            .map(|&id| format!("{id}:{}", BASE64_STANDARD.encode([id; 32])))
            .collect();
        entries.join(",").parse()
    }

    fn encrypt_note(key_ids: &[u8]) -> Vec<u8> {
        build_cipher(key_ids).unwrap().encrypt_bytes("note", RECORD_ID, b"asthma")
    }

    #[test]
    fn older_key_still_decrypts() {
        let cipher = build_cipher(&[2, 1]).unwrap();

        let text = cipher.decrypt_text("note", RECORD_ID, &encrypt_note(&[1]));

        assert_eq!(text.unwrap(), "asthma");
    }

    #[test]
    fn first_key_encrypts() {
        assert!(encrypt_note(&[2, 1]).starts_with(&2_u32.to_be_bytes()));
    }

    #[test]
    fn equal_plaintexts_give_different_ciphertexts() {
        assert_ne!(encrypt_note(&[1]), encrypt_note(&[1]));
    }

    #[test]
    fn ciphertext_is_bound_to_its_label_and_record() {
        let cipher = build_cipher(&[1]).unwrap();

        let ciphertext = encrypt_note(&[1]);

        assert!(cipher.decrypt_text("title", RECORD_ID, &ciphertext).is_err());
        assert!(cipher.decrypt_text("note", Uuid::nil(), &ciphertext).is_err());
    }

    #[test]
    fn duplicate_key_id_is_refused() {
        assert!(build_cipher(&[1, 1]).is_err());
    }
}

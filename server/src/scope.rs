//! Whose records a query may return.

use uuid::Uuid;

use crate::auth::{Caller, Patient, Pharmacist};

#[derive(Clone, Copy)]
pub enum Scope {
    Owner(Uuid),
    Pharmacy(Uuid),
}

impl Scope {
    /// Returns the owner id and the pharmacy id, of which one is set.
    pub fn into_ids(self) -> (Option<Uuid>, Option<Uuid>) {
        match self {
            Self::Owner(owner_id) => (Some(owner_id), None),
            Self::Pharmacy(pharmacy_id) => (None, Some(pharmacy_id)),
        }
    }
}

impl From<Caller> for Scope {
    fn from(caller: Caller) -> Self {
        caller.pharmacy_id.map_or(Self::Owner(caller.user_id), Self::Pharmacy)
    }
}

impl From<Patient> for Scope {
    fn from(patient: Patient) -> Self {
        Self::Owner(patient.user_id)
    }
}

impl From<Pharmacist> for Scope {
    fn from(pharmacist: Pharmacist) -> Self {
        Self::Pharmacy(pharmacist.pharmacy_id)
    }
}

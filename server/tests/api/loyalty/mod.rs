mod accounts;
mod purchases;
mod vouchers;

//! JPEG fixtures, drawn in code.

use image::codecs::jpeg::JpegEncoder;
use image::{Rgb, RgbImage};

const APP1_MARKER: u8 = 0xE1;
const COMMENT_MARKER: u8 = 0xFE;
/// The distance between the grey levels of two quadrants, far above JPEG's error.
const GREY_STEP: u8 = 64;

/// The quadrants of an image in reading order: top left, top right, bottom left, bottom right.
pub type Quadrants = [u8; 4];
pub const UPRIGHT_QUADRANTS: Quadrants = [0, 1, 2, 3];

pub fn build_jpeg(width: u32, height: u32) -> Vec<u8> {
    encode_quadrants(width, height, UPRIGHT_QUADRANTS)
}

/// Builds a JPEG of 32 by 48 pixels when upright, stored as a camera would for an EXIF orientation.
pub fn build_oriented_jpeg(orientation: u8) -> Vec<u8> {
    // The EXIF standard says which visual edges the stored first row and first column are.
    let stored_quadrants = [
        [0, 1, 2, 3], // 1: top, left
        [1, 0, 3, 2], // 2: top, right
        [3, 2, 1, 0], // 3: bottom, right
        [2, 3, 0, 1], // 4: bottom, left
        [0, 2, 1, 3], // 5: left, top
        [1, 3, 0, 2], // 6: right, top
        [3, 1, 2, 0], // 7: right, bottom
        [2, 0, 3, 1], // 8: left, bottom
    ][usize::from(orientation) - 1];
    let (width, height) = if orientation <= 4 { (32, 48) } else { (48, 32) };

    // A big-endian TIFF directory whose only entry is tag 0x0112, one SHORT.
    let mut exif = b"Exif\0\0MM\0\x2A\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0".to_vec();
    exif.extend([orientation, 0, 0, 0, 0, 0, 0]);
    insert_segment(encode_quadrants(width, height, stored_quadrants), APP1_MARKER, &exif)
}

/// Builds a small picture that comment segments pad to within 50 kB above `min_bytes`.
pub fn build_padded_jpeg(min_bytes: usize) -> Vec<u8> {
    let mut jpeg = build_jpeg(32, 48);
    while jpeg.len() < min_bytes {
        jpeg = insert_comment(jpeg, &[b' '; 50_000]);
    }
    jpeg
}

pub fn insert_comment(jpeg: Vec<u8>, comment: &[u8]) -> Vec<u8> {
    insert_segment(jpeg, COMMENT_MARKER, comment)
}

pub fn read_dimensions(jpeg: &[u8]) -> (u32, u32) {
    decode_jpeg(jpeg).dimensions()
}

pub fn read_quadrants(jpeg: &[u8]) -> Quadrants {
    let image = decode_jpeg(jpeg);
    [(1, 1), (3, 1), (1, 3), (3, 3)]
        .map(|(x, y)| image.get_pixel(image.width() * x / 4, image.height() * y / 4)[0] / GREY_STEP)
}

fn decode_jpeg(jpeg: &[u8]) -> RgbImage {
    image::load_from_memory(jpeg).unwrap().into_rgb8()
}

fn encode_quadrants(width: u32, height: u32, quadrants: Quadrants) -> Vec<u8> {
    let image = RgbImage::from_fn(width, height, |x, y| {
        let index = 2 * (2 * y / height) + 2 * x / width;
        Rgb([quadrants[index as usize] * GREY_STEP + GREY_STEP / 2; 3])
    });
    let mut jpeg = Vec::new();
    JpegEncoder::new(&mut jpeg).encode_image(&image).unwrap();
    jpeg
}

fn insert_segment(jpeg: Vec<u8>, marker: u8, data: &[u8]) -> Vec<u8> {
    let (start_of_image, remainder) = jpeg.split_at(2);
    let length = u16::try_from(data.len() + 2).unwrap().to_be_bytes();
    [start_of_image, &[0xFF, marker], &length, data, remainder].concat()
}

//! Checks an uploaded JPEG, turns it upright and re-encodes it, which drops all its metadata.

use std::io::Cursor;

use image::codecs::jpeg::JpegDecoder;
use image::{DynamicImage, ImageDecoder, ImageFormat};

use super::ImageError;
use crate::error::ApiResult;

pub const MAX_IMAGE_BYTES: usize = 3 * 1024 * 1024;
pub const MAX_IMAGE_SIDE: u32 = 2000;
const THUMBNAIL_SIDE: u32 = 400;
const JPEG_QUALITY: f32 = 85.0;

pub struct ProcessedImage {
    pub full: Vec<u8>,
    pub thumbnail: Vec<u8>,
}

pub fn process_jpeg(bytes: &[u8]) -> ApiResult<ProcessedImage> {
    let image = decode_upright(bytes)?;
    let thumbnail_side = THUMBNAIL_SIDE.min(image.width().max(image.height()));
    Ok(ProcessedImage {
        thumbnail: encode_jpeg(image.thumbnail(thumbnail_side, thumbnail_side))?,
        full: encode_jpeg(image)?,
    })
}

fn decode_upright(bytes: &[u8]) -> Result<DynamicImage, ImageError> {
    if bytes.len() > MAX_IMAGE_BYTES {
        return Err(ImageError::TooLarge);
    }
    let mut header = JpegDecoder::new(Cursor::new(bytes)).map_err(|_| ImageError::NotJpeg)?;
    let (width, height) = header.dimensions();
    if width.max(height) > MAX_IMAGE_SIDE {
        return Err(ImageError::DimensionsExceeded);
    }
    let orientation = header.orientation().map_err(|_| ImageError::NotJpeg)?;

    // Unlike `JpegDecoder`, this function is not generic, so a dev build runs it optimised.
    let mut image = image::load_from_memory_with_format(bytes, ImageFormat::Jpeg)
        .map_err(|_| ImageError::NotJpeg)?;
    image.apply_orientation(orientation);
    Ok(image)
}

fn encode_jpeg(image: DynamicImage) -> anyhow::Result<Vec<u8>> {
    let pixels = image.into_rgb8();
    let mut settings = mozjpeg::Compress::new(mozjpeg::ColorSpace::JCS_RGB);
    settings.set_fastest_defaults();
    settings.set_size(pixels.width() as usize, pixels.height() as usize);
    settings.set_quality(JPEG_QUALITY);
    let mut encoder = settings.start_compress(Vec::new())?;
    encoder.write_scanlines(&pixels)?;
    Ok(encoder.finish()?)
}

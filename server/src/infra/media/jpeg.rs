//! Checks an uploaded JPEG, turns it upright and re-encodes it, which drops all its metadata.

use image::metadata::Orientation;
use image::{DynamicImage, RgbImage};
use zune_jpeg::JpegDecoder;
use zune_jpeg::zune_core::bytestream::ZCursor;
use zune_jpeg::zune_core::colorspace::ColorSpace;
use zune_jpeg::zune_core::options::DecoderOptions;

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
    // The `image` crate's decoder is lenient: it would store a truncated page with a grey half.
    let options = DecoderOptions::default()
        .set_strict_mode(true)
        .set_max_width(usize::MAX)
        .set_max_height(usize::MAX)
        .jpeg_set_out_colorspace(ColorSpace::RGB);
    let mut decoder = JpegDecoder::new_with_options(ZCursor::new(bytes), options);
    decoder.decode_headers().map_err(|_| ImageError::NotJpeg)?;
    let header = decoder.info().ok_or(ImageError::NotJpeg)?;
    let (width, height) = (u32::from(header.width), u32::from(header.height));
    if width.max(height) > MAX_IMAGE_SIDE {
        return Err(ImageError::DimensionsExceeded);
    }

    let pixels = decoder.decode().map_err(|_| ImageError::NotJpeg)?;
    let mut image: DynamicImage =
        RgbImage::from_raw(width, height, pixels).ok_or(ImageError::NotJpeg)?.into();
    if let Some(orientation) = decoder.exif().and_then(|exif| Orientation::from_exif_chunk(exif)) {
        image.apply_orientation(orientation);
    }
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
